import {buildFixedRule} from '@test/accountHelpers';

import {getMonthlyTotal, groupFixedRules} from './fixedRule';

it('spreads a yearly amount over the monthly total', () => {
  const rules = [
    buildFixedRule({amount: 80_000}),
    buildFixedRule({amount: 10_000, intervalMonths: 12}),
  ];

  expect(getMonthlyTotal(rules)).toBe(80_833);
});

it('separates income and paused rules from expenses', () => {
  const rent = buildFixedRule();
  const retainer = buildFixedRule({kind: 'businessIncome'});
  const gym = buildFixedRule({isActive: false});

  expect(groupFixedRules([rent, retainer, gym])).toEqual({
    expense: [rent],
    income: [retainer],
    paused: [gym],
  });
});

it('sorts active rules by their next date', () => {
  const posted = buildFixedRule({dayOfMonth: 1, lastPostedMonth: '2027-01'});
  const upcoming = buildFixedRule({dayOfMonth: 25, lastPostedMonth: null});

  expect(groupFixedRules([posted, upcoming]).expense).toEqual([
    upcoming,
    posted,
  ]);
});
