import {getScaleMaximum} from './chartScale';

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
