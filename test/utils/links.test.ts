import { splitLinks } from '@/utils/links';

const getUrls = (text) => splitLinks(text).flatMap((segment) => segment.url ?? []);

it.each([
  ['โทร0812345678ได้เลย', 'tel:0812345678'],
  ['081-234-5678', 'tel:0812345678'],
  ['+66 81 234 5678', 'tel:+66812345678'],
  ['+660812345678', 'tel:+66812345678'],
  ['๐๘๑๒๓๔๕๖๗๘', 'tel:0812345678'],
  ['02 123 4567 9 โมง', 'tel:021234567'],
  ['ดูที่https://example.com/a?b=1ครับ', 'https://example.com/a?b=1'],
  ['(see https://example.com/a).', 'https://example.com/a'],
  ['Https://example.com/A', 'https://example.com/A'],
  ['www.example.com', 'https://www.example.com'],
  ['line.me/ti/p/abc', 'https://line.me/ti/p/abc'],
  ['https://example.com/0812345678', 'https://example.com/0812345678'],
])('finds the link in %s', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

it.each(['08.01.2570', '08.00-10.00', 'บัญชี 081234567890', '10812345678', '1,500 บาท', 'https://'])(
  'finds no link in %s',
  (text) => {
    expect(splitLinks(text)).toEqual([{ text }]);
  },
);

it('keeps the text as it was typed', () => {
  expect(splitLinks('โทร ๐๘๑ ๒๓๔ ๕๖๗๘ นะ').map(({ text }) => text)).toEqual(['โทร ', '๐๘๑ ๒๓๔ ๕๖๗๘', ' นะ']);
});
