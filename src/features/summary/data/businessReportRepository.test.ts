import {createEntries} from '@/features/ledger/data/entryRepository';
import {listRecentMonths} from '@/utils/listRecentMonths';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, buildIncome} from '@test/factories';

import {getBusinessReport} from './businessReportRepository';
import {saveBusinessShare} from './businessShareRepository';

const RENT = {categoryId: 'housing', amount: 80_000};
const RENT_SHARE = {year: 2027, categoryId: 'housing', percentage: 25};

async function getReport(entries, share) {
  const database = await createTestDatabase();
  await createEntries(database, entries);
  if (share) await saveBusinessShare(database, share);
  return getBusinessReport(database, 2027);
}

function buildSale(overrides) {
  return buildIncome({
    kind: 'businessIncome',
    categoryId: 'sales',
    ...overrides,
  });
}

it('counts business income but not salary', async () => {
  const report = await getReport([
    buildSale({amount: 48_000}),
    buildIncome({amount: 300_000}),
  ]);

  expect(report.income).toBe(48_000);
});

it('counts business expenses but not living expenses', async () => {
  const report = await getReport([
    buildExpense({amount: 700, purpose: 'business'}),
    buildExpense({amount: 5_000}),
  ]);

  expect(report.spending).toBe(700);
});

it('subtracts a business refund', async () => {
  const report = await getReport([
    buildExpense({amount: 700, purpose: 'business'}),
    buildExpense({kind: 'refund', amount: 200, purpose: 'business'}),
  ]);

  expect(report.spending).toBe(500);
});

it('covers January 1 to December 31 by calendar month', async () => {
  const report = await getReport([
    buildSale({date: '2026-12-31', amount: 1}),
    buildSale({date: '2027-01-01', amount: 20}),
    buildSale({date: '2027-12-31', amount: 300}),
    buildSale({date: '2028-01-01', amount: 4_000}),
  ]);

  expect(report.months.map(month => month.income)).toEqual([
    20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 300,
  ]);
});

it('adds ¥240,000 for a year of ¥80,000 rent at 25%', async () => {
  const entries = listRecentMonths('2027-12', 12).map(month =>
    buildExpense({...RENT, date: `${month}-27`}),
  );

  const report = await getReport(entries, RENT_SHARE);

  expect(report.expenseRows).toMatchObject([
    {category: {id: 'housing'}, percentage: 25, amount: 240_000},
  ]);
});

it("keeps a category's business expenses and its share in separate rows", async () => {
  const entries = [
    buildExpense(RENT),
    buildExpense({categoryId: 'housing', amount: 3_000, purpose: 'business'}),
  ];

  const report = await getReport(entries, RENT_SHARE);

  expect(report.expenseRows).toMatchObject([
    {percentage: null, amount: 3_000},
    {percentage: 25, amount: 20_000},
  ]);
});

it('includes shares in the monthly figures', async () => {
  const report = await getReport([buildExpense(RENT)], RENT_SHARE);

  expect(report.months[0]).toEqual({
    month: '2027-01',
    income: 0,
    spending: 20_000,
  });
});

it("ignores another year's percentage", async () => {
  const report = await getReport([buildExpense(RENT)], {
    ...RENT_SHARE,
    year: 2026,
  });

  expect(report.expenseRows).toEqual([]);
});
