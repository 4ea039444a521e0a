import { convertThaiDigits } from './text';

/** Increments the last number in `firstBandNumber` and keeps its zero padding. Text without one is numbered from 1. */
export function generateBandNumbers(firstBandNumber: string, count: number): string[] {
  const text = convertThaiDigits(firstBandNumber).trim();
  const template = /\d/.test(text) || count === 1 ? text : `${text}1`;
  return Array.from({ length: count }, (_, index) =>
    template.replace(/\d+(?=\D*$)/, (digits) =>
      String(BigInt(digits) + BigInt(index)).padStart(digits.length, '0'),
    ),
  );
}

/** Splits at a comma, a line break or a space after a digit, so that `KN 12 KN 15` is two band numbers. */
export function parseBandNumbers(text: string): string[] {
  return convertThaiDigits(text)
    .replace(/(\d) /g, '$1,')
    .split(/[,\n]/)
    .map((bandNumber) => bandNumber.trim())
    .filter(Boolean);
}
