import { createTransport, type Transporter } from 'nodemailer';
import { type Mail, type MailSender, SEND_TIMEOUT_MS } from './senders.js';

export class SmtpMailSender implements MailSender {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly from: string,
    timeoutMs = SEND_TIMEOUT_MS,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
  }

  async send(mail: Mail): Promise<void> {
    await this.transporter.sendMail({ from: this.from, ...mail });
  }
}
