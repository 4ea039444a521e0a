import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { convertThaiDigits } from '../common/thai-text.js';
import { FieldError } from '../errors/api-error.js';

export const IDENTIFIER_KINDS = ['phone', 'email'] as const;

/** `kind` is also the name of the `Account` property that stores `value`. */
export interface Identifier {
  kind: (typeof IDENTIFIER_KINDS)[number];
  value: string;
}

const emailSchema = z.email();

/** Normalizes a phone number to E.164 and an e-mail address to lower case. */
export function parseIdentifier(input: string): Identifier {
  // Text copied from a contact or a chat carries invisible direction marks and zero-width spaces.
  const text = convertThaiDigits(input)
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  if (emailSchema.safeParse(text).success) return { kind: 'email', value: text };

  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'TH', extract: false });
  if (!phoneNumber?.isValid()) {
    throw new FieldError(
      'identifier_invalid',
      'identifier',
      `"${text}" is not a phone number or e-mail address`,
    );
  }
  if (phoneNumber.country !== 'TH' || phoneNumber.getType() !== 'MOBILE') {
    throw new FieldError(
      'phone_not_thai_mobile',
      'identifier',
      `${phoneNumber.number} is not a Thai mobile number`,
    );
  }
  return { kind: 'phone', value: phoneNumber.number };
}
