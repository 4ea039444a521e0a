import { Logger } from '@nestjs/common';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Session } from '../../src/auth/session.entity.js';
import { PushService } from '../../src/notifications/push.service.js';
import { NOTIFICATION_CHANNELS } from '../../src/senders/senders.js';
import { User } from '../../src/users/user.entity.js';
import { createUser, signIn } from '../support/factories.js';
import { getPushes, registerDeviceToken } from '../support/notifications.js';
import { useTestApp } from '../support/test-app.js';

const app = useTestApp();

const sendPush = (user, channel = 'messages', text = 'Text') =>
  app.nest.get(PushService).sendToUser(user.id, channel, () => ({ title: text, body: text, path: '/' }));

afterEach(() => vi.restoreAllMocks());

describe('PushService.sendToUser', () => {
  it.each([
    ['matches', 'notifyMatches'],
    ['messages', 'notifyMessages'],
    ['viewings', 'notifyViewings'],
    ['records', 'notifyRecords'],
  ])('skips only the channel %s when %s is off', async (disabledChannel, toggle) => {
    const user = await createUser(app);
    const token = await registerDeviceToken(user);
    await user.patch('/me/settings', { [toggle]: false }).expect(200);

    for (const channel of NOTIFICATION_CHANNELS) await sendPush(user, channel);

    expect(getPushes(app, token).map((push) => push.channel)).toEqual(
      NOTIFICATION_CHANNELS.filter((channel) => channel !== disabledChannel),
    );
  });

  it.each(['hidden', 'deletion_requested'])('skips a user whose status is %s', async (status) => {
    const user = await createUser(app);
    const token = await registerDeviceToken(user);
    await app.manager.update(User, user.id, { status });

    await sendPush(user);

    expect(getPushes(app, token)).toEqual([]);
  });

  it('skips the token of an expired session', async () => {
    const user = await createUser(app);
    const token = await registerDeviceToken(user);
    await app.manager.update(Session, { accountId: user.id }, { expiresAt: new Date(0) });

    await sendPush(user);

    expect(getPushes(app, token)).toEqual([]);
  });

  it('logs a failed send and still sends to the other device', async () => {
    const user = await createUser(app);
    const tokens = [
      await registerDeviceToken(user),
      await registerDeviceToken(await signIn(app, user.identifier)),
    ];
    vi.spyOn(app.senders.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway is down'));
    const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();

    await sendPush(user);

    expect(tokens.flatMap((token) => getPushes(app, token))).toHaveLength(1);
    expect(logError).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('Gateway is down'));
  });

  it.each(['ไก่', '🐓', '\u0001'])('fits 2,000 repetitions of %j in a 4 KB payload', async (text) => {
    const user = await createUser(app);
    const token = await registerDeviceToken(user);

    await sendPush(user, 'messages', text.repeat(2000));

    const [push] = getPushes(app, token);
    expect(push.body).toMatch(/.…$/);
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(3800);
  });
});
