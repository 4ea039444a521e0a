import { convertThaiDigits } from './text';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** About 10 cm. */
const FRACTION_DIGIT_COUNT = 6;

// Degrees need a fraction or a degree sign, so that the numbers of an address are not read as coordinates.
const DEGREES = /(-?\d{1,3}(?:\.\d+|(?=°)))°?/.source;
const MINUTES_AND_SECONDS = /(?:\s*([0-5]?\d(?:\.\d+)?)'(?:\s*([0-5]?\d(?:\.\d+)?)")?)?/.source;
const ANGLE = DEGREES + MINUTES_AND_SECONDS;
const COORDINATES_PATTERN = new RegExp(
  `(?:^|[\\s(:@ก-๙])N?${ANGLE}(?:\\s*([NS])[\\s,;]*|[\\s,;]+)(?:E\\s*)?${ANGLE}(?:\\s*([EW]))?(?=$|[,;?)ก-๙]|\\s+\\D)`,
  'i',
);

function normalizeNotation(text: string): string {
  return convertThaiDigits(text)
    .trim()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/−/g, '-')
    .replace(/([°"])\s*(?:เหนือ|น\.?)/, '$1N')
    .replace(/([°"])\s*(?:ตะวันออก|ตอ\.?)/, '$1E')
    .replace(/^(-?\d+),(\d+)[\s,;]+(-?\d+),(\d+)$/, '$1.$2, $3.$4');
}

function toDecimalDegrees([degrees = '', minutes = '0', seconds = '0', hemisphere = '']: string[]): number {
  const sign = degrees.startsWith('-') || /[SW]/i.test(hemisphere) ? -1 : 1;
  const magnitude = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign * Number(magnitude.toFixed(FRACTION_DIGIT_COUNT));
}

/** Finds a latitude and a longitude, in decimal degrees or in degrees, minutes and seconds. */
export function findCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATES_PATTERN.exec(normalizeNotation(text));
  if (!match) return undefined;
  const lat = toDecimalDegrees(match.slice(1, 5));
  const lng = toDecimalDegrees(match.slice(5, 9));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
