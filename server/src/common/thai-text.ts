const THAI_ZERO_CODE_POINT = 0x0e50;

export function convertThaiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO_CODE_POINT));
}
