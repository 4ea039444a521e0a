import { createRequire } from 'node:module';
import path from 'node:path';
import { NotFoundError } from '../errors/api-error.js';

const ASSET_PATHS = [
  './page/page.css',
  './page/theme.css',
  './page/logo.svg',
  './page/mascot-hen.webp',
  '@fontsource/mitr/files/mitr-thai-500-normal.woff2',
  '@fontsource/mitr/files/mitr-latin-500-normal.woff2',
  '@fontsource/noto-sans-thai-looped/files/noto-sans-thai-looped-thai-400-normal.woff2',
  '@fontsource/noto-sans-thai-looped/files/noto-sans-thai-looped-latin-400-normal.woff2',
].map((specifier) => createRequire(import.meta.url).resolve(specifier));

/** Throws `not_found` unless `fileName` is one of the page's assets. */
export function getAssetPath(fileName: string): string {
  const assetPath = ASSET_PATHS.find((candidate) => path.basename(candidate) === fileName);
  if (!assetPath) throw new NotFoundError('Asset', fileName);
  return assetPath;
}
