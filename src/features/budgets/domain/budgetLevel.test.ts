import {getBudgetLevel, getBudgetPercentage} from './budgetLevel';

it.each([
  [-500, 'normal'],
  [7_999, 'normal'],
  [8_000, 'warning'],
  [10_000, 'warning'],
  [10_001, 'exceeded'],
])('rates ¥%d of a ¥10,000 budget as %s', (spending, expected) => {
  expect(getBudgetLevel(spending, 10_000)).toBe(expected);
});

it.each([
  [-500, 0],
  [7_999, 79],
  [8_500, 85],
  [9_999, 99],
  [10_000, 100],
  [10_001, 101],
  [25_000, 250],
])('shows ¥%d of a ¥10,000 budget as %d percent', (spending, expected) => {
  expect(getBudgetPercentage(spending, 10_000)).toBe(expected);
});
