import { Inject, Injectable, Logger } from '@nestjs/common';
import { APP_OPTIONS, type AppOptions } from '../config/app-options.js';
import { ApiError, FieldError } from '../errors/api-error.js';
import type { Language } from '../users/user.entity.js';
import type { Identifier } from './identifier.js';

export const CODE_LIFETIME_MINUTES = 10;

/** The Thai text fits in one SMS segment of 70 UCS-2 characters. */
function buildCodeMessage(language: Language, code: string): { subject: string; text: string } {
  return language === 'th'
    ? {
        subject: 'รหัสยืนยันไก่งาม',
        text: `รหัสยืนยันไก่งาม ${code} ใช้ได้ ${CODE_LIFETIME_MINUTES} นาที อย่าบอกรหัสนี้กับใคร`,
      }
    : {
        subject: 'Your KaiNgam code',
        text: `Your KaiNgam code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
      };
}

@Injectable()
export class CodeDeliveryService {
  private readonly logger = new Logger(CodeDeliveryService.name);

  constructor(@Inject(APP_OPTIONS) private readonly options: AppOptions) {}

  async deliverCode(identifier: Identifier, code: string, language: Language): Promise<void> {
    const { mailSender, smsSender } = this.options;
    if (identifier.kind === 'phone' && !smsSender) {
      throw new FieldError('sms_unavailable', 'identifier', 'SMS is not configured; use an e-mail address');
    }
    const { subject, text } = buildCodeMessage(language, code);
    try {
      await (identifier.kind === 'email'
        ? mailSender.send({ to: identifier.value, subject, text })
        : smsSender?.send(identifier.value, text));
    } catch (error) {
      // A server's rejection may quote the recipient and the text.
      const reason = String(error).replaceAll(code, '[code]').replaceAll(identifier.value, '[recipient]');
      this.logger.error(`Code delivery by ${identifier.kind} failed: ${reason}`);
      throw new ApiError('code_delivery_failed', `The code could not be sent by ${identifier.kind}`);
    }
  }
}
