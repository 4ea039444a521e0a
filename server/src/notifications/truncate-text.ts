const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

/**
 * Shortens `text` to `maxLength` UTF-16 code units, the ellipsis included. It cuts between graphemes,
 * so a Thai consonant keeps its marks and an emoji stays whole.
 */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const firstOmittedGrapheme = graphemeSegmenter.segment(text).containing(maxLength - ELLIPSIS.length);
  return text.slice(0, firstOmittedGrapheme?.index) + ELLIPSIS;
}
