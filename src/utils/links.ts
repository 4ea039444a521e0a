import { convertThaiDigits } from './text';

export interface TextSegment {
  text: string;
  /** Set when the segment is a web address or a phone number. */
  url?: string;
}

// Thai has no spaces between words, so an address ends at its first non-ASCII character.
const WEB_ADDRESS = /(?:https?:\/\/|\bwww\.|\b(?:line\.me|lin\.ee)\/)[!#-;=?-~]*[\w/=#-]/;
/** A mobile number has nine digits after the prefix, and a landline number has eight. */
const PHONE_NUMBER = /(?:\+66[ -]?0?|\b0)(?:[689](?:[ .-]?\d){8}|[2-57](?:[ .-]?\d){7})\b/;
const LINK = new RegExp(`(${WEB_ADDRESS.source})|${PHONE_NUMBER.source}`, 'gi');

const toWebUrl = (address: string): string =>
  address.replace(/^(https?:\/\/)?/i, (scheme) => scheme.toLowerCase() || 'https://');

const toPhoneUrl = (phoneNumber: string): string =>
  `tel:${phoneNumber.replace(/[ .-]/g, '').replace(/^\+660/, '+66')}`;

/** Splits `text` into plain segments and links. The segments' texts concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  // The conversion keeps every index, because a Thai digit is one UTF-16 code unit.
  for (const { 0: link, 1: webAddress, index } of convertThaiDigits(text).matchAll(LINK)) {
    const endIndex = index + link.length;
    const url = webAddress ? toWebUrl(link) : toPhoneUrl(link);
    segments.push({ text: text.slice(startIndex, index) }, { text: text.slice(index, endIndex), url });
    startIndex = endIndex;
  }
  return [...segments, { text: text.slice(startIndex) }].filter((segment) => segment.text !== '');
}
