const THAI_ZERO_CODE_POINT = 0x0e50;

export function convertThaiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE_POINT));
}

/** Counts the code points of the trimmed text, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Accepts Thai digits, a decimal comma and surrounding spaces. Returns NaN for anything else. */
export function parseNumber(text: string): number {
  const normalizedText = convertThaiDigits(text).trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Removes the differences that look the same on screen or do not matter when matching. */
function normalizeSearchText(text: string): string {
  return convertThaiDigits(text)
    .toLowerCase()
    .replace(/[\s\u200b]/g, '')
    .replace(/เเ/g, 'แ')
    .replace(/\u0e4d([\u0e48-\u0e4b]?)า/g, '$1ำ');
}

export function matchesQuery(names: string[], query: string): boolean {
  const normalizedQuery = normalizeSearchText(query);
  return names.some((name) => normalizeSearchText(name).includes(normalizedQuery));
}

/** Removes the words for chicken, breed and province, which Thai writes before a name. */
export function removeCategoryPrefix(query: string): string {
  return normalizeSearchText(query).replace(/^(ไก่|สายพันธุ์|พันธุ์|จังหวัด|จ\.)+/, '');
}

/** Returns the first character that can stand alone: not a Thai vowel or mark. */
export function getInitial(name: string): string {
  return [...name.replace(/[\s\u0e2f-\u0e4e]/g, '')][0]?.toUpperCase() ?? '';
}
