import { selectLanguage } from '@/stores/language-store';
import { formatAge } from '@/utils/chicken-format';
import { formatDate, formatTime, getBangkokTime, getToday, toInstant } from '@/utils/dates';

// 8 January in Bangkok, and still 7 January in the time zone of the tests.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T18:00:00Z') });
  selectLanguage('en');
});

it("returns Bangkok's date as today", () => {
  expect(getToday()).toBe('2027-01-08');
});

it('converts a Bangkok date and time to an instant', () => {
  expect(toInstant('2027-01-09', '10:00')).toBe('2027-01-09T03:00:00.000Z');
});

it('converts an instant to the time in Bangkok', () => {
  expect(getBangkokTime('2027-01-09T03:00:00.000Z')).toBe('10:00');
});

it.each([
  ['en', '2026-03-01', '1 Mar 2026'],
  ['th', '2027-01-09', '9 ม.ค. 2570'],
  ['th', '2024-02-29', '29 ก.พ. 2567'],
])('formats a date in %s: %s as %s', (language, date, expectedText) => {
  selectLanguage(language);

  expect(formatDate(date)).toBe(expectedText);
});

it('formats a time in Thai', () => {
  selectLanguage('th');

  expect(formatTime('10:00')).toBe('10:00 น.');
});

it.each([
  ['2026-12-09', 'Under 1 month'],
  ['2026-12-08', '1 month'],
  ['2026-01-09', '11 months'],
  ['2026-01-08', '1 year'],
  ['2025-05-08', '1 yr 8 mo'],
])('formats the age for hatch date %s as %s', (hatchDate, expectedText) => {
  expect(formatAge(hatchDate)).toBe(expectedText);
});
