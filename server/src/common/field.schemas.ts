import { z } from 'zod';

/** Lower-cased as PostgreSQL returns it, so that ids compare equal in TypeScript as they do in SQL. */
export const idSchema = z.uuid().toLowerCase();

/** PostgreSQL rejects year 0000, which ISO 8601 allows. */
const isYearSupported = (value: string): boolean => value >= '1900' && value < '3000';
const YEAR_RANGE_MESSAGE = 'Expected a Gregorian year from 1900 to 2999';

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().refine(isYearSupported, YEAR_RANGE_MESSAGE);

/** ISO 8601 allows any number of fractional digits; PostgreSQL's parser does not. This fits nanoseconds. */
const MAX_TIMESTAMP_LENGTH = 35;

/** An instant with `Z` or an offset. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(MAX_TIMESTAMP_LENGTH)
  .refine(isYearSupported, YEAR_RANGE_MESSAGE);

/** Trimmed text that a user typed. Lengths count code points, as the app's forms do. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'Expected text without NUL characters or lone surrogates',
    )
    .refine((text) => minLength === 0 || /[^\s\p{Cf}]/u.test(text), 'Expected a visible character');
}

/** Text that may be left out. Empty text becomes `null`, which clears the stored value. */
export function createOptionalTextSchema(maxLength: number): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return createTextSchema(0, maxLength)
    .nullable()
    .overwrite((text) => text || null)
    .optional();
}
