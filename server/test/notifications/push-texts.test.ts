import { describe, expect, it } from 'vitest';
import { formatDateTime } from '../../src/notifications/date-formats.js';
import { truncateText } from '../../src/notifications/truncate-text.js';

describe('formatDateTime', () => {
  it.each([
    ['2027-01-09T03:00Z', 'th', '9 ม.ค. 2570 10:00 น.'],
    ['2027-01-09T03:00Z', 'en', '9 Jan 2027, 10:00'],
    ['2026-12-31T17:05Z', 'th', '1 ม.ค. 2570 00:05 น.'],
  ])('formats %s in %s as %s', (instant, language, expected) => {
    expect(formatDateTime(new Date(instant), language)).toBe(expected);
  });
});

describe('truncateText', () => {
  it.each([
    ['abcdef', 'abcdef'],
    ['abcdefg', 'abcde…'],
    ['พี่พี่พี่', 'พี่…'],
    ['🐓🐓🐓🐓', '🐓🐓…'],
  ])('limits %s to 6 code units as %s', (text, expected) => {
    expect(truncateText(text, 6)).toBe(expected);
  });
});
