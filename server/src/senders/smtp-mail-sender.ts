import { createTransport, type Transporter } from 'nodemailer';
import type { Mail, MailSender } from './senders.js';

/** Shorter than the app's 15 s request timeout, so that the app receives the delivery error. */
const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly from: string,
  ) {
    // nodemailer ignores every other option beside a URL, and reads options from its query string.
    const url = new URL(smtpUrl);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
    this.transporter = createTransport(url.href);
  }

  async send(mail: Mail): Promise<void> {
    await this.transporter.sendMail({ from: this.from, ...mail });
  }
}
