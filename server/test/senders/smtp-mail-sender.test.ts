import { describe, expect, it } from 'vitest';
import { SmtpMailSender } from '../../src/senders/smtp-mail-sender.js';
import { startSmtpServer } from '../support/gateways.js';

const MAIL = { to: 'user@example.com', subject: 'รหัสยืนยันไก่งาม', text: 'รหัสยืนยันไก่งาม 123456' };

const sendMail = (url, timeoutMs?) =>
  new SmtpMailSender(url, 'KaiNgam <codes@example.com>', timeoutMs).send(MAIL);

describe('SmtpMailSender', () => {
  it('delivers Thai text to the recipient', async () => {
    const { url, mails } = await startSmtpServer();

    await sendMail(url);

    expect(mails).toMatchObject([{ from: 'codes@example.com', to: ['user@example.com'] }]);
    const [, encodedBody] = mails[0].source.split('\r\n\r\n');
    expect(Buffer.from(encodedBody, 'base64').toString()).toBe(MAIL.text);
  });

  it('authenticates with the percent-encoded credentials of the URL', async () => {
    const { url, mails } = await startSmtpServer({
      onAuth: ({ username, password }, _session, callback) =>
        callback(null, { user: { username, password } }),
    });

    await sendMail(url.replace('//', '//codes%40example.com:p%40ss%2Fword@'));

    expect(mails[0].user).toEqual({ username: 'codes@example.com', password: 'p@ss/word' });
  });

  it('throws when the server rejects the recipient', async () => {
    const { url } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
    });

    await expect(sendMail(url)).rejects.toThrow('Unknown mailbox');
  });

  it.each(['onConnect', 'onMailFrom'])('times out when the server stalls in %s', async (handlerName) => {
    const { url } = await startSmtpServer({ [handlerName]: () => {} });

    await expect(sendMail(url, 300)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
