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

/** Splits at commas and line breaks. Without any, it splits at a space after a digit, as in `KN 12 KN 15`. */
export function parseBandNumbers(text: string): string[] {
  const list = convertThaiDigits(text).trim();
  return (/[,\n]/.test(list) ? list : list.replace(/(\d) (?=.*\d)/g, '$1,'))
    .split(/[,\n]/)
    .map((bandNumber) => bandNumber.trim())
    .filter(Boolean);
}
