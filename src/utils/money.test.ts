import {formatSignedYen, formatYen, parseYen} from './money';

it.each([
  [0, '¥0'],
  [1_200, '¥1,200'],
  [-62_400, '−¥62,400'],
  [999_999_999, '¥999,999,999'],
])('formats %d as %s', (amount, expected) => {
  expect(formatYen(amount)).toBe(expected);
});

it('prefixes a positive signed amount with a plus sign', () => {
  expect(formatSignedYen(48_000)).toBe('+¥48,000');
});

it.each([
  ['１，２００円', 1_200],
  ['¥1,200', 1_200],
  ['\\1,200', 1_200],
  [' 1200 ', 1_200],
  ['−¥500', -500],
])('parses %s as %d', (text, expected) => {
  expect(parseYen(text)).toBe(expected);
});

it.each(['', '12.5', '1,20', '1 2', 'abc'])('returns null for "%s"', text => {
  expect(parseYen(text)).toBeNull();
});
