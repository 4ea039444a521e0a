import { describe, expect, it } from 'vitest';
import { HttpSmsSender } from '../../src/senders/http-sms-sender.js';
import { startHttpGateway } from '../support/gateways.js';

const sendSms = (gatewayOptions) => new HttpSmsSender(gatewayOptions).send('+66812345678', 'รหัส 123456');

describe('HttpSmsSender', () => {
  it('posts the recipient and the text as JSON', async () => {
    const { url, requests } = await startHttpGateway((response) => response.writeHead(204).end());

    await sendSms({ url });

    expect(requests).toMatchObject([
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: { to: '+66812345678', text: 'รหัส 123456' },
      },
    ]);
    expect(requests[0].headers).not.toHaveProperty('authorization');
  });

  it.each([302, 401, 500])('throws on status %i, without the response text', async (status) => {
    const { url } = await startHttpGateway((response) =>
      response.writeHead(status, { Location: '/' }).end('123456'),
    );

    await expect(sendSms({ url })).rejects.toThrow(new Error(`Gateway responded with status ${status}`));
  });

  it('names the cause of a network error', async () => {
    const { url } = await startHttpGateway((response) => response.destroy());

    await expect(sendSms({ url })).rejects.toThrow('other side closed');
  });

  it.each([
    ['no response', () => {}],
    ['a body that never ends', (response) => response.write('{')],
  ])('times out on %s', async (_description, handleResponse) => {
    const { url } = await startHttpGateway(handleResponse);

    await expect(sendSms({ url, timeoutMs: 100 })).rejects.toThrow('timeout');
  });
});
