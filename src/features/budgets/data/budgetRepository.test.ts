import {createEntries} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense} from '@test/factories';

import {
  getBudgetAmounts,
  listBudgetProgress,
  saveBudget,
} from './budgetRepository';

const JANUARY = {start: '2027-01-01', end: '2027-01-31'};

let database;

function saveFoodBudget(startMonth, amount) {
  return saveBudget(database, {categoryId: 'food', startMonth, amount});
}

async function getFoodBudget(month) {
  const amounts = await getBudgetAmounts(database, month);
  return amounts.get('food');
}

beforeEach(async () => {
  database = await createTestDatabase();
  await saveFoodBudget('2027-01', 10_000);
});

it('carries a budget into later months', async () => {
  expect(await getFoodBudget('2028-06')).toBe(10_000);
});

it('has no budget before its start month', async () => {
  expect(await getFoodBudget('2026-12')).toBeUndefined();
});

it("leaves January as it was when February's budget is raised", async () => {
  await saveFoodBudget('2027-02', 20_000);

  expect(await getFoodBudget('2027-01')).toBe(10_000);
  expect(await getFoodBudget('2027-02')).toBe(20_000);
});

it('keeps a later change when an earlier month is edited', async () => {
  await saveFoodBudget('2027-03', 20_000);

  await saveFoodBudget('2027-01', 5_000);

  expect(await getFoodBudget('2027-02')).toBe(5_000);
  expect(await getFoodBudget('2027-03')).toBe(20_000);
});

it('ends a budget from the month of a null amount', async () => {
  await saveFoodBudget('2027-03', null);

  expect(await getFoodBudget('2027-02')).toBe(10_000);
  expect(await getFoodBudget('2027-03')).toBeUndefined();
});

it('follows the earlier month again after an edit is reverted', async () => {
  await saveFoodBudget('2027-03', null);
  await saveFoodBudget('2027-03', 10_000);

  await saveFoodBudget('2027-01', 5_000);

  expect(await getFoodBudget('2027-03')).toBe(5_000);
});

it('subtracts refunds from the progress', async () => {
  await createEntries(database, [
    buildExpense({amount: 9_000}),
    buildExpense({kind: 'refund', amount: 500}),
  ]);

  expect(await listBudgetProgress(database, '2027-01', JANUARY)).toEqual([
    {categoryId: 'food', budget: 10_000, spending: 8_500},
  ]);
});

it('lists no progress for a category without a budget', async () => {
  await createEntries(database, [buildExpense({categoryId: 'transport'})]);

  expect(await listBudgetProgress(database, '2027-01', JANUARY)).toEqual([
    {categoryId: 'food', budget: 10_000, spending: 0},
  ]);
});
