import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.service.js';
import { getOtherUserId } from '../matches/match-access.js';
import { toMessageDto } from '../messages/messages.mappers.js';
import { pushMatchJob, pushMessageJob } from './notifications.jobs.js';
import { findOpenMatch, findUnreadMessage, getDisplayName } from './notifications.queries.js';
import { buildMatchPush, buildMessagePush } from './push-texts.js';
import { PushService } from './push.service.js';

@Injectable()
export class NotificationsWorker implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly jobRunner: JobRunner,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(pushMatchJob, ({ matchId, recipientId }) =>
      this.pushMatch(matchId, recipientId),
    );
    this.jobRunner.registerHandler(pushMessageJob, ({ messageId }) => this.pushMessage(messageId));
  }

  private async pushMatch(matchId: string, recipientId: string): Promise<void> {
    const match = await findOpenMatch(this.manager, matchId);
    if (!match) return;
    const otherUserName = await getDisplayName(this.manager, getOtherUserId(match, recipientId));
    await this.push.sendToUser(recipientId, 'matches', (language) =>
      buildMatchPush(matchId, otherUserName, language),
    );
  }

  private async pushMessage(messageId: string): Promise<void> {
    const row = await findUnreadMessage(this.manager, messageId);
    if (!row) return;
    const message = toMessageDto(row.message);
    // A proposal that was cancelled during the push delay would be announced after its cancellation.
    if (message.viewing && message.viewing.status !== 'proposed') return;

    const channel = message.viewing ? 'viewings' : 'messages';
    await this.push.sendToUser(row.recipientId, channel, (language) =>
      buildMessagePush(message, row.senderName, language),
    );
  }
}
