import type { EntityManager } from 'typeorm';
import { buildSelection } from '../database/build-selection.js';
import { prepareStatement, runStatement } from '../database/prepared-statements.js';
import type { PushToken } from '../senders/senders.js';
import type { Language } from '../users/user.entity.js';
import type { ChannelToggles } from './notification-channels.js';

interface PushRecipientRow extends ChannelToggles {
  language: Language;
  pushTokens: PushToken[];
}

const PUSH_RECIPIENT_COLUMNS: Record<keyof PushRecipientRow, string> = {
  language: 'language',
  notifyMatches: 'notify_matches',
  notifyMessages: 'notify_messages',
  notifyViewings: 'notify_viewings',
  notifyRecords: 'notify_records',
  pushTokens: `to_json(ARRAY(SELECT json_build_object('token', token, 'platform', platform)
    FROM device_tokens JOIN sessions ON sessions.id = session_id
    WHERE sessions.account_id = :userId AND sessions.expires_at > :now))`,
};

const SELECT_PUSH_RECIPIENT_SQL = `
  SELECT ${buildSelection(PUSH_RECIPIENT_COLUMNS)} FROM users WHERE id = :userId AND status = 'active'`;

export async function findPushRecipient(
  manager: EntityManager,
  userId: string,
): Promise<PushRecipientRow | undefined> {
  const statement = prepareStatement(SELECT_PUSH_RECIPIENT_SQL, { userId, now: new Date() });
  return (await runStatement<PushRecipientRow>(manager, statement))[0];
}
