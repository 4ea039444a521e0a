import { describe, expect, it } from 'vitest';
import { createSenders } from '../../src/senders/create-senders.js';
import { createJsonResponder, startHttpGateway, startSmtpServer } from '../support/gateways.js';

async function createTestSenders(settings = {}) {
  const { url } = await startSmtpServer();
  return createSenders({ SMTP_URL: url, MAIL_FROM: 'codes@example.com', ...settings });
}

describe('createSenders', () => {
  it('disables SMS and push when their gateway URLs are unset', async () => {
    expect(await createTestSenders()).toMatchObject({ smsSender: null, pushSender: null });
  });

  it('sends SMS to SMS_GATEWAY_URL with its token', async () => {
    const { url, requests } = await startHttpGateway(createJsonResponder({}));
    const { smsSender } = await createTestSenders({
      SMS_GATEWAY_URL: `${url}/sms`,
      SMS_GATEWAY_TOKEN: 'sms-token',
    });

    await smsSender.send('+66812345678', 'text');

    expect(requests).toMatchObject([{ path: '/sms', headers: { authorization: 'Bearer sms-token' } }]);
  });

  it('sends pushes to PUSH_GATEWAY_URL with its token and the bundle id', async () => {
    const { url, requests } = await startHttpGateway(createJsonResponder({ counts: 1, logs: [] }));
    const { pushSender } = await createTestSenders({
      PUSH_GATEWAY_URL: `${url}/api/push`,
      PUSH_GATEWAY_TOKEN: 'push-token',
      IOS_BUNDLE_ID: 'com.example.app',
    });

    await pushSender.send(
      { token: 'device-1', platform: 'ios' },
      { title: 'Title', body: 'Body', channel: 'matches', path: '/' },
    );

    expect(requests).toMatchObject([
      {
        path: '/api/push',
        headers: { authorization: 'Bearer push-token' },
        body: { notifications: [{ topic: 'com.example.app' }] },
      },
    ]);
  });
});
