import {abbreviateNumber} from './abbreviateNumber';

it.each([
  [0, 'en', '0'],
  [2_500, 'en', '2.5k'],
  [1_500_000, 'en', '1.5M'],
  [5_000, 'ja', '5000'],
  [250_000, 'ja', '25万'],
  [150_000_000, 'ja', '1.5億'],
])('formats %d in %s as %s', (value, language, expected) => {
  expect(abbreviateNumber(value, language)).toBe(expected);
});
