import type { MapUrlHost, Viewing } from '@/types/api';
import { type Coordinates, findCoordinates } from './coordinates';

type MapPin = Coordinates | { mapUrl: string };

/** Captures the host and the rest of a URL. The scheme is optional, because chat apps often drop it. */
const URL_PATTERN = /(?:https?:\/\/|^|\s)((?:[a-z\d-]+\.)+[a-z]{2,})(?=[/?])\/?(\S*)/i;

/** What may follow the host and its slash. A short link is ASCII, so Thai text directly after it is left out. */
const PATH_PATTERN_BY_HOST: Record<string, RegExp> = {
  'maps.app.goo.gl': /^\w[!-~]*/,
  'goo.gl': /^maps\/\w[!-~]*/,
  'maps.google.com': /^(?:maps[/?]|\?).+/,
  'www.google.com': /^maps[/?].+/,
  'maps.apple.com': /.+/,
  'maps.apple': /^[!-~]+/,
} satisfies Record<MapUrlHost, RegExp>;

/** Where map URLs hold coordinates. The marker comes before the center of the viewport, which can be far from it. */
const URL_COORDINATE_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|destination|daddr|coordinate)=([^&#]+)/,
  /[?&]m?lat=(-?[\d.]+)&m?(?:lon|lng|long)=(-?[\d.]+)/,
  /\/(?:place|search)\/([^/?]+)/,
  /[?&](?:ll|center)=([^&#]+)/,
  // The viewport of a route is centered between its ends.
  /^(?!.*\/dir\/).*\/@([^/]+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

function decodeUrlPart(urlPart: string): string {
  try {
    return decodeURIComponent(urlPart.replace(/\+/g, ' '));
  } catch {
    return urlPart;
  }
}

function findUrlCoordinates(url: string): Coordinates | undefined {
  const candidates = URL_COORDINATE_PATTERNS.map((pattern) => pattern.exec(url)?.slice(1).join() ?? '');
  return candidates.map((candidate) => findCoordinates(decodeUrlPart(candidate))).find(Boolean);
}

/** Reads coordinates or an allowed map link from pasted text, which may also hold the name of the place. */
export function parseMapPin(text: string): MapPin | undefined {
  const [url = '', host = '', path = ''] = URL_PATTERN.exec(text) ?? [];
  const coordinates = findUrlCoordinates(url) ?? findCoordinates(text.replace(url, ' '));
  if (coordinates) return coordinates;

  const allowedPath = PATH_PATTERN_BY_HOST[host.toLowerCase()]?.exec(path.replace(/[.,)"]+$/, ''))?.[0];
  return allowedPath ? { mapUrl: `https://${host.toLowerCase()}/${allowedPath}` } : undefined;
}

/** Returns text that `parseMapPin` reads back; empty without a pin. */
export function formatMapPin({ lat, lng, mapUrl }: Viewing): string {
  return lat === null ? (mapUrl ?? '') : `${lat.toFixed(6)}, ${lng?.toFixed(6)}`;
}
