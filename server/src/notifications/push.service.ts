import { Inject, Injectable, Logger } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { APP_OPTIONS, type AppOptions } from '../config/app-options.js';
import type { NotificationChannel, PushPayload } from '../senders/senders.js';
import type { Language } from '../users/user.entity.js';
import { isChannelEnabled } from './notification-channels.js';
import { findPushRecipient } from './push-recipient.queries.js';
import { truncateText } from './truncate-text.js';

/** APNs and FCM accept 4,096 bytes. A UTF-16 code unit takes at most 6 bytes in JSON, so these take 3,600. */
const TITLE_MAX_LENGTH = 120;
const BODY_MAX_LENGTH = 480;

export type PushContent = Omit<PushPayload, 'channel'>;

@Injectable()
export class PushService {
  private readonly logger = new Logger(PushService.name);

  constructor(
    private readonly manager: EntityManager,
    @Inject(APP_OPTIONS) private readonly options: AppOptions,
  ) {}

  /**
   * Sends to every device of an active user whose toggle for `channel` is on. Call it from a job handler.
   * A failed send is logged and not thrown: a retry of the job could repeat a push that has arrived.
   */
  async sendToUser(
    userId: string,
    channel: NotificationChannel,
    buildContent: (language: Language) => PushContent,
  ): Promise<void> {
    const { pushSender } = this.options;
    if (!pushSender) return;
    const recipient = await findPushRecipient(this.manager, userId);
    if (!recipient || !isChannelEnabled(recipient, channel)) return;

    const { title, body, ...data } = buildContent(recipient.language);
    const payload = {
      title: truncateText(title, TITLE_MAX_LENGTH),
      body: truncateText(body, BODY_MAX_LENGTH),
      channel,
      ...data,
    };
    await Promise.all(
      recipient.pushTokens.map((pushToken) =>
        pushSender.send(pushToken, payload).catch((error: unknown) => {
          this.logger.error(`Push to user ${userId} on ${pushToken.platform} failed: ${String(error)}`);
        }),
      ),
    );
  }
}
