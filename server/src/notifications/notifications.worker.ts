import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.service.js';
import { getOtherUserId } from '../matches/match-access.js';
import { findMessage } from '../messages/messages.queries.js';
import { pushMatchJob, pushMessageJob } from './notifications.jobs.js';
import { findOpenMatch, getDisplayName } from './notifications.queries.js';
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
    const message = await findMessage(this.manager, { id: messageId });
    if (!message) return;
    // A proposal that was cancelled during the push delay would be announced after its cancellation.
    if (message.viewing && message.viewing.status !== 'proposed') return;
    const match = await findOpenMatch(this.manager, message.matchId);
    if (!match) return;

    const recipientId = getOtherUserId(match, message.senderId);
    const readSequence = recipientId === match.userAId ? match.readSequenceA : match.readSequenceB;
    if (message.sequence <= readSequence) return;

    const senderName = await getDisplayName(this.manager, message.senderId);
    const channel = message.viewing ? 'viewings' : 'messages';
    await this.push.sendToUser(recipientId, channel, (language) =>
      buildMessagePush(message, senderName, language),
    );
  }
}
