import {getBudgetOverview} from './budgetOverview';

const APRIL = {start: '2027-04-01', end: '2027-04-30'};
const PROGRESS = [
  {categoryId: 'food', budget: 40_000, spending: 28_995},
  {categoryId: 'eatingOut', budget: 10_000, spending: 11_000},
];

it('returns null without a budget', () => {
  expect(getBudgetOverview([], APRIL, '2027-04-15')).toBeNull();
});

it('subtracts the overspending of one category from the remaining budget', () => {
  expect(getBudgetOverview(PROGRESS, APRIL, '2027-04-15').remainingBudget).toBe(
    10_005,
  );
});

it.each([
  ['2027-04-21', 1_000],
  ['2027-04-30', 10_005],
])('divides the remaining budget by the days left on %s', (today, expected) => {
  expect(getBudgetOverview(PROGRESS, APRIL, today).dailyBudget).toBe(expected);
});

it('has no daily budget when the budget is exceeded', () => {
  expect(
    getBudgetOverview([PROGRESS[1]], APRIL, '2027-04-15').dailyBudget,
  ).toBeNull();
});

it('gives the elapsed share of the month', () => {
  expect(getBudgetOverview(PROGRESS, APRIL, '2027-04-15').elapsedRatio).toBe(
    0.5,
  );
});

it.each(['2027-03-31', '2027-05-01'])(
  'has no daily figures when today is %s',
  today => {
    expect(getBudgetOverview(PROGRESS, APRIL, today)).toMatchObject({
      dailyBudget: null,
      elapsedRatio: null,
    });
  },
);
