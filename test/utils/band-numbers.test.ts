import { buildAddChicksSchema } from '@/components/chicks/add-chicks-form';
import { generateBandNumbers, parseBandNumbers } from '@/utils/band-numbers';

it.each([
  ['A-08', ['A-08', 'A-09', 'A-10']],
  [' ๙๙ ', ['99', '100']],
  ['70/009ก', ['70/009ก', '70/010ก']],
  ['12345678901234567890', ['12345678901234567890', '12345678901234567891']],
  ['แดง', ['แดง1', 'แดง2']],
  ['แดง', ['แดง']],
])('generates a sequence from %j', (firstBandNumber, expected) => {
  expect(generateBandNumbers(firstBandNumber, expected.length)).toEqual(expected);
});

it.each([
  ['A1, A5,\n\nB7,', ['A1', 'A5', 'B7']],
  ['๑๐๑ ๑๐๕', ['101', '105']],
  ['KN 12 KN 15', ['KN 12', 'KN 15']],
  ['12 แดง', ['12 แดง']],
  ['12 แดง, 13 เขียว', ['12 แดง', '13 เขียว']],
  ['68 001\n68 002', ['68 001', '68 002']],
])('parses the list %j', (text, expected) => {
  expect(parseBandNumbers(text)).toEqual(expected);
});

it.each([
  [{ mode: 'sequence', bandNumbers: ' ' }, 'Enter a band number'],
  [{ mode: 'sequence', count: '4' }, 'Enter a whole number from 1 to 3'],
  [{ mode: 'sequence', count: '99999999999' }, 'Enter a whole number from 1 to 3'],
  [{ mode: 'sequence', count: '1.5' }, 'Enter a whole number from 1 to 3'],
  [{ mode: 'sequence', bandNumbers: '9'.repeat(20) }, 'A band number has at most 20 characters'],
  [{ mode: 'list', bandNumbers: '1, ๑' }, 'A band number is in the list twice'],
  [{ mode: 'list', bandNumbers: '1 2 3 4' }, 'You can add up to 3 to this clutch'],
])('rejects %j for a clutch with 3 addable chicks', (values, expectedMessage) => {
  const { error } = buildAddChicksSchema(3).safeParse({ bandNumbers: 'A1', count: '2', ...values });

  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});
