import { countCharacters, getInitial, matchesQuery, parseNumber, removeCategoryPrefix } from '@/utils/text';

it.each(['๒.๕', '2,5', ' 2.5 '])('parses %j as 2.5', (text) => {
  expect(parseNumber(text)).toBe(2.5);
});

it.each(['', 'abc', '2.5.1', '1e3', '-1', '2 5'])('does not parse %j', (text) => {
  expect(parseNumber(text)).toBeNaN();
});

it('counts an emoji as one character and ignores surrounding spaces', () => {
  expect(countCharacters(' ไก่🐓 ')).toBe(4);
});

it.each([
  ['เหลืองหางขาว', 'หางขาว'],
  ['Chiang Mai', 'CHIANGMAI'],
  ['ขอนแก่น', 'ขอนเเก่น'],
  ['ลำปาง', 'ล\u0e4dาปาง'],
  ['ปากน้ำ', 'ปากน\u0e4d\u0e49า'],
])('matches %s with the query %s', (name, query) => {
  expect(matchesQuery([name], query)).toBe(true);
});

it.each([
  ['ไก่พันธุ์ เบตง', 'เบตง'],
  [' จ.น่าน', 'น่าน'],
  ['จังหวัดน่าน', 'น่าน'],
  ['จันทบุรี', 'จันทบุรี'],
])('removes the category prefix of %s', (query, expected) => {
  expect(removeCategoryPrefix(query)).toBe(expected);
});

it('does not match an unrelated query', () => {
  expect(matchesQuery(['เหลืองหางขาว'], 'หางดำ')).toBe(false);
});

it.each([
  ['พี่ต้น', 'พ'],
  ['ไร่สุข', 'ร'],
  ['lanna', 'L'],
  ['🐓 farm', '🐓'],
])('takes the initial of %s as %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
