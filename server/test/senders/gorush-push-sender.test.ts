import { describe, expect, it } from 'vitest';
import { GorushPushSender } from '../../src/senders/gorush-push-sender.js';
import { createJsonResponder, startHttpGateway } from '../support/gateways.js';

const PAYLOAD = { title: 'ไร่สุข', body: 'สวัสดี 🐓', channel: 'messages', path: '/chat/1' };

const startGorush = (overrides = {}) =>
  startHttpGateway(createJsonResponder({ success: 'ok', counts: 1, logs: [], ...overrides }));

const sendPush = (gatewayOptions, platform = 'ios', payload = PAYLOAD) =>
  new GorushPushSender(gatewayOptions, 'com.example.app').send({ token: 'device-1', platform }, payload);

describe('GorushPushSender', () => {
  const commonFields = { tokens: ['device-1'], title: 'ไร่สุข', message: 'สวัสดี 🐓', priority: 'high' };

  it('sends the channel and a flat path to Android, without a topic that would broadcast it', async () => {
    const { url, requests } = await startGorush();

    await sendPush({ url }, 'android');

    expect(requests[0].body.notifications).toEqual([
      {
        ...commonFields,
        platform: 2,
        android: { notification: { channel_id: 'messages' } },
        data: { path: '/chat/1' },
      },
    ]);
  });

  it('sends the bundle id and the path under the key body to iOS', async () => {
    const { url, requests } = await startGorush();

    await sendPush({ url }, 'ios');

    expect(requests[0].body.notifications).toEqual([
      {
        ...commonFields,
        platform: 1,
        topic: 'com.example.app',
        push_type: 'alert',
        sound: 'default',
        'thread-id': '/chat/1',
        data: { body: { path: '/chat/1' } },
      },
    ]);
  });

  it.each([
    ['android', { path: '/chat/1', kind: 'reminder' }],
    ['ios', { body: { path: '/chat/1', kind: 'reminder' } }],
  ])('sends the kind beside the path to %s', async (platform, expectedData) => {
    const { url, requests } = await startGorush();

    await sendPush({ url }, platform, { ...PAYLOAD, kind: 'reminder' });

    expect(requests[0].body.notifications[0].data).toEqual(expectedData);
  });

  it('throws the failure in a 200 response, without the device token', async () => {
    const { url } = await startGorush({
      logs: [{ type: 'failed-push', error: 'Post /3/device/device-1: EOF' }],
    });

    await expect(sendPush({ url })).rejects.toThrow('Gorush reported: Post /3/device/[token]: EOF');
  });

  it('throws when Gorush drops the push of a disabled platform', async () => {
    const { url } = await startGorush({ counts: 0 });

    await expect(sendPush({ url })).rejects.toThrow('platform ios disabled');
  });

  it('times out when the gateway does not respond', async () => {
    const { url } = await startHttpGateway(() => {});

    await expect(sendPush({ url, timeoutMs: 50 })).rejects.toThrow('timeout');
  });
});
