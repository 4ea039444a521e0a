import type { EntityTarget, ObjectLiteral } from 'typeorm';
import { Account } from '../auth/account.entity.js';
import { Session } from '../auth/session.entity.js';
import { Block } from '../blocks/block.entity.js';
import { Chicken } from '../chickens/chicken.entity.js';
import { Chick } from '../clutches/chick.entity.js';
import { Clutch } from '../clutches/clutch.entity.js';
import { Favorite } from '../favorites/favorite.entity.js';
import { HealthRecord } from '../health-records/health-record.entity.js';
import { Match } from '../matches/match.entity.js';
import { Media } from '../media/media.entity.js';
import { Message } from '../messages/message.entity.js';
import { DeviceToken } from '../notifications/device-token.entity.js';
import { Ancestor } from '../pedigrees/ancestor.entity.js';
import { ParentLink } from '../pedigrees/parent-link.entity.js';
import { Report } from '../reports/report.entity.js';
import { ShareLink } from '../share-links/share-link.entity.js';
import { Swipe } from '../swipes/swipe.entity.js';
import { User } from '../users/user.entity.js';
import { Viewing } from '../viewings/viewing.entity.js';

export interface ExportedTable {
  entity: EntityTarget<ObjectLiteral>;
  /** A SQL condition that selects the rows of `:userId`. */
  condition: string;
  /** A property that is unique among those rows. Default: `id`. */
  keyProperty?: string;
  /** Credentials, and values that the API does not reveal to the user. */
  omittedProperties?: string[];
}

/** Each becomes `<table name>.json`. Rows that other users wrote are theirs, and are not exported. */
export const EXPORTED_TABLES: ExportedTable[] = [
  { entity: Account, condition: 'id = :userId' },
  { entity: User, condition: 'id = :userId' },
  { entity: Session, condition: 'account_id = :userId', omittedProperties: ['refreshTokenHash'] },
  { entity: Chicken, condition: 'owner_id = :userId', omittedProperties: ['isAutoHidden'] },
  { entity: Media, condition: 'uploader_id = :userId' },
  { entity: Swipe, condition: 'user_id = :userId', keyProperty: 'chickenId' },
  { entity: Favorite, condition: 'user_id = :userId', keyProperty: 'chickenId' },
  // A read-only match's status would tell a block from an unmatch, and its receipts what the blocker has read.
  {
    entity: Match,
    condition: ':userId IN (user_a_id, user_b_id)',
    omittedProperties: [
      'status',
      'swipeClientId',
      'deliveredSequenceA',
      'deliveredSequenceB',
      'readSequenceA',
      'readSequenceB',
    ],
  },
  { entity: Message, condition: 'sender_id = :userId', keyProperty: 'clientId' },
  { entity: Viewing, condition: 'proposer_id = :userId' },
  { entity: Block, condition: 'blocker_id = :userId', keyProperty: 'blockedId' },
  { entity: Report, condition: 'reporter_id = :userId' },
  { entity: Ancestor, condition: 'owner_id = :userId' },
  { entity: ParentLink, condition: 'child_owner_id = :userId' },
  { entity: HealthRecord, condition: 'owner_id = :userId' },
  { entity: Clutch, condition: 'owner_id = :userId' },
  { entity: Chick, condition: 'clutch_id IN (SELECT id FROM clutches WHERE owner_id = :userId)' },
  {
    entity: ShareLink,
    condition: 'chicken_id IN (SELECT id FROM chickens WHERE owner_id = :userId)',
    keyProperty: 'chickenId',
  },
  {
    entity: DeviceToken,
    condition: 'session_id IN (SELECT id FROM sessions WHERE account_id = :userId)',
    keyProperty: 'sessionId',
    omittedProperties: ['token'],
  },
];
