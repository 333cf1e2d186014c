import {createEntries} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, buildIncome} from '@test/factories';

import {getMonthSummary} from './summaryRepository';

async function getSummary(entries, scope = {}) {
  const database = await createTestDatabase();
  await createEntries(database, entries);
  return getMonthSummary(database, {
    month: '2027-01',
    monthStartDay: 1,
    ...scope,
  });
}

it('totals payment methods, largest first', async () => {
  const {paymentMethodTotals} = await getSummary([
    buildExpense({amount: 300}),
    buildExpense({amount: 200}),
    buildExpense({amount: 900, paymentMethodId: 'eMoney'}),
  ]);

  expect(paymentMethodTotals).toMatchObject([
    {paymentMethod: {id: 'eMoney'}, spending: 900, entryCount: 1},
    {paymentMethod: {id: 'cash'}, spending: 500, entryCount: 2},
  ]);
});

it('leaves income out of the payment methods', async () => {
  const {paymentMethodTotals} = await getSummary([buildIncome()]);

  expect(paymentMethodTotals).toEqual([]);
});

it('compares a category with the previous ledger month', async () => {
  const entries = [
    buildExpense({date: '2027-01-24', amount: 300}),
    buildExpense({date: '2027-01-25', amount: 1_000}),
  ];

  const {categoryTotals} = await getSummary(entries, {monthStartDay: 25});

  expect(categoryTotals).toMatchObject([{spending: 1_000, change: 700}]);
});

it('lists twelve trend months, oldest first, including empty ones', async () => {
  const {trend} = await getSummary([
    buildExpense({date: '2026-01-31', amount: 1}),
    buildExpense({date: '2026-02-01', amount: 20}),
    buildExpense({date: '2027-01-31', amount: 300}),
  ]);

  expect(trend.map(month => month.spending)).toEqual([
    20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 300,
  ]);
});

it.each([
  ['living', {income: 300_000, spending: 100}],
  ['business', {income: 48_000, spending: 700}],
])('narrows both sides of the trend to %s', async (purpose, expected) => {
  const entries = [
    buildIncome({amount: 300_000}),
    buildIncome({kind: 'businessIncome', amount: 48_000}),
    buildExpense({amount: 100}),
    buildExpense({amount: 700, purpose: 'business'}),
  ];

  const {trend} = await getSummary(entries, {purpose});

  expect(trend.at(-1)).toMatchObject(expected);
});
