import type { MailSender, PushPayload, PushSender, SmsSender } from '../src/senders/senders.js';

interface RecordedText {
  to: string;
  text: string;
}

export interface RecordedPush extends PushPayload {
  token: string;
}

/** Senders that record what they are given and deliver nothing. */
export class FakeSenders {
  readonly texts: RecordedText[] = [];
  readonly pushes: RecordedPush[] = [];
  /** When set, receives a line for each text and push. */
  printLine?: (line: string) => void;

  readonly mailSender: MailSender = { send: ({ to, text }) => this.recordText(to, text) };

  readonly smsSender: SmsSender = { send: (to, text) => this.recordText(to, text) };

  readonly pushSender: PushSender = {
    send: ({ token }, payload) => {
      this.pushes.push({ token, ...payload });
      this.printLine?.(`Push to ${token}: ${payload.title}: ${payload.body}`);
      return Promise.resolve();
    },
  };

  /** `identifier` is a lower-case e-mail address or an E.164 number. */
  findLatestCode(identifier: string): string | undefined {
    return this.texts.findLast(({ to }) => to === identifier)?.text.match(/\d{6}/)?.[0];
  }

  private recordText(to: string, text: string): Promise<void> {
    this.texts.push({ to, text });
    this.printLine?.(`Message to ${to}: ${text}`);
    return Promise.resolve();
  }
}
