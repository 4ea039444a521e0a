import { z } from 'zod';
import { type GatewayOptions, postToGateway } from './gateway-client.js';
import type { PushPayload, PushSender, PushToken } from './senders.js';

const PLATFORM_CODES = { ios: 1, android: 2 };

const gorushResponseSchema = z.object({
  counts: z.int().optional(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

/** Sends through Gorush's `POST /api/push`, in the shape that expo-notifications reads. */
export class GorushPushSender implements PushSender {
  constructor(
    private readonly gateway: GatewayOptions,
    private readonly iosBundleId: string,
  ) {}

  async send(pushToken: PushToken, payload: PushPayload): Promise<void> {
    const notifications = [this.buildNotification(pushToken, payload)];
    const responseText = await postToGateway(this.gateway, { notifications });

    // Gorush responds with status 200 to a push that it drops or fails to deliver.
    const { counts, logs } = gorushResponseSchema.parse(JSON.parse(responseText));
    const failure = logs?.find((entry) => entry.type === 'failed-push');
    if (failure) throw new Error(`Gorush reported: ${failure.error.replaceAll(pushToken.token, '[token]')}`);
    if (counts === 0) throw new Error(`Gorush has platform ${pushToken.platform} disabled`);
  }

  private buildNotification(
    { token, platform }: PushToken,
    { title, body, channel, path, kind }: PushPayload,
  ): object {
    const common = {
      tokens: [token],
      platform: PLATFORM_CODES[platform],
      title,
      message: body,
      priority: 'high',
    };
    if (platform === 'android') {
      return { ...common, android: { notification: { channel_id: channel } }, data: { path, kind } };
    }
    return {
      ...common,
      topic: this.iosBundleId,
      push_type: 'alert',
      sound: 'default',
      'thread-id': path,
      // On iOS, expo-notifications exposes only the custom key `body` as the notification's data.
      data: { body: { path, kind } },
    };
  }
}
