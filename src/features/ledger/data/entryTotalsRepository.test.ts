import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, buildIncome} from '@test/factories';

import {createEntries} from './entryRepository';
import {
  getEntryTotals,
  getFilterTotals,
  listDayTotals,
} from './entryTotalsRepository';

const JANUARY = {start: '2027-01-01', end: '2027-01-31'};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('counts a refund as less spending, not as income', async () => {
  await createEntries(database, [
    buildExpense({amount: 10_000}),
    buildExpense({kind: 'refund', amount: 3_000}),
  ]);

  expect(await getEntryTotals(database, JANUARY)).toEqual({
    spending: 7_000,
    income: 0,
  });
});

it('includes exactly the dates of the range', async () => {
  await createEntries(database, [
    buildExpense({date: '2026-12-31', amount: 1}),
    buildExpense({date: '2027-01-01', amount: 20}),
    buildExpense({date: '2027-01-31', amount: 300}),
    buildExpense({date: '2027-02-01', amount: 4_000}),
  ]);

  expect((await getEntryTotals(database, JANUARY)).spending).toBe(320);
});

it('sums each day separately', async () => {
  await createEntries(database, [
    buildExpense({date: '2027-01-06', amount: 500}),
    buildExpense({date: '2027-01-05', amount: 800}),
    buildIncome({date: '2027-01-05', kind: 'businessIncome', amount: 9_000}),
  ]);

  expect(await listDayTotals(database, JANUARY)).toEqual([
    {date: '2027-01-05', spending: 800, income: 9_000},
    {date: '2027-01-06', spending: 500, income: 0},
  ]);
});

it('counts and sums the entries that match a filter', async () => {
  await createEntries(database, [
    buildExpense({amount: 500}),
    buildExpense({amount: 800}),
    buildExpense({categoryId: 'transport'}),
  ]);

  expect(await getFilterTotals(database, {categoryId: 'food'}, [])).toEqual({
    entryCount: 2,
    spending: 1_300,
    income: 0,
  });
});
