import {formatScaleLabel, getScaleMaximum} from './chartScale';

it.each([
  [[0, 0], 1_000],
  [[-500], 1_000],
  [[1], 100],
  [[1_000], 1_000],
  [[1_001], 2_000],
  [[348_000, 164_820], 400_000],
  [[999_999_999], 1_000_000_000],
])('scales %j to %d', (amounts, expected) => {
  expect(getScaleMaximum(amounts)).toBe(expected);
});

it.each([
  [0, 'en', '0'],
  [2_500, 'en', '2.5k'],
  [1_500_000, 'en', '1.5M'],
  [5_000, 'ja', '5000'],
  [250_000, 'ja', '25万'],
  [150_000_000, 'ja', '1.5億'],
])('formats %d in %s as %s', (amount, language, expected) => {
  expect(formatScaleLabel(amount, language)).toBe(expected);
});
