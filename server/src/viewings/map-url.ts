import { z } from 'zod';
import { FieldError } from '../errors/api-error.js';

const mapUrlHostSchema = z
  .enum(['maps.app.goo.gl', 'goo.gl', 'maps.google.com', 'www.google.com', 'maps.apple.com', 'maps.apple'])
  .meta({ id: 'MapUrlHost', description: 'The hosts that the mapUrl of a viewing may have' });

/** Google's general hosts also serve redirects to any site, so only their map paths are allowed. */
const PATH_PATTERN_BY_HOST: Record<z.infer<typeof mapUrlHostSchema>, RegExp> = {
  'maps.app.goo.gl': /^\/./,
  'goo.gl': /^\/maps\/./,
  'maps.google.com': /^\/(maps(\/.*)?)?$/,
  'www.google.com': /^\/maps(\/.*)?$/,
  'maps.apple.com': /^\//,
  'maps.apple': /^\//,
};

function isMapUrl(url: URL): boolean {
  const { data: host } = mapUrlHostSchema.safeParse(url.host);
  if (!host || url.protocol !== 'https:' || url.username || url.password) return false;
  return PATH_PATTERN_BY_HOST[host].test(url.pathname);
}

/** Returns the serialized URL, so that a phone's URL parser reads the same host as this check did. */
export function normalizeMapUrl(mapUrl: string): string {
  const url = URL.parse(mapUrl);
  if (url && isMapUrl(url)) return url.href;
  const message = `Expected an https map link on ${mapUrlHostSchema.options.join(', ')} (value: ${mapUrl})`;
  throw new FieldError('map_url_not_allowed', 'mapUrl', message);
}
