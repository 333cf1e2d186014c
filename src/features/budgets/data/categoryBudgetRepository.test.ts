import {createEntries} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense} from '@test/factories';

import {listCategoryBudgets} from './categoryBudgetRepository';

async function getFoodAverage(expenses, month = '2027-01') {
  const database = await createTestDatabase();
  await createEntries(database, expenses.map(buildExpense));
  const rows = await listCategoryBudgets(database, {
    month,
    currentMonth: '2027-01',
    monthStartDay: 1,
  });
  return rows.find(row => row.category.id === 'food').averageSpending;
}

it('averages the three months before the shown month', async () => {
  const average = await getFoodAverage([
    {date: '2026-09-30', amount: 90_000},
    {date: '2026-10-01', amount: 1_000},
    {date: '2026-11-15', amount: 2_000},
    {date: '2026-12-31', amount: 6_000},
    {date: '2027-01-01', amount: 90_000},
  ]);

  expect(average).toBe(3_000);
});

it('leaves months without entries out of the average', async () => {
  expect(await getFoodAverage([{date: '2026-12-10', amount: 6_000}])).toBe(
    6_000,
  );
});

it('counts a month with entries in other categories as zero', async () => {
  const average = await getFoodAverage([
    {date: '2026-11-10', categoryId: 'transport'},
    {date: '2026-12-10', amount: 6_000},
  ]);

  expect(average).toBe(3_000);
});

it("leaves the unfinished month out of a future month's average", async () => {
  const expenses = [
    {date: '2026-12-10', amount: 6_000},
    {date: '2027-01-02', amount: 100},
  ];

  expect(await getFoodAverage(expenses, '2027-02')).toBe(6_000);
});

it('has no average in the first month of use', async () => {
  expect(await getFoodAverage([{date: '2027-01-02'}])).toBeNull();
});

it('has no average when refunds exceed expenses', async () => {
  expect(
    await getFoodAverage([{date: '2026-12-02', kind: 'refund'}]),
  ).toBeNull();
});
