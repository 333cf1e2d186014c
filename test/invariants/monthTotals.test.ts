import fc from 'fast-check';

import {createEntries} from '@/features/ledger/data/entryRepository';
import {
  getEntryTotals,
  listDayTotals,
} from '@/features/ledger/data/entryTotalsRepository';
import {getMonthSummary} from '@/features/summary/data/summaryRepository';
import {sumBy} from '@/utils/collections';
import {addDaysToDate} from '@/utils/dates';
import {getLedgerMonth, getMonthRange} from '@/utils/monthRange';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, buildIncome} from '@test/factories';

const RUN_OPTIONS = {seed: 20270119, numRuns: 100};
const TIMEOUT_MS = 60_000;

const SIGNS = {
  spending: {expense: 1, refund: -1, income: 0, businessIncome: 0},
  income: {expense: 0, refund: 0, income: 1, businessIncome: 1},
};

// The dates include a year boundary and a leap day.
const commonFields = {
  date: fc.nat(135).map(dayCount => addDaysToDate('2027-11-20', dayCount)),
  amount: fc.integer({min: 1, max: 999_999_999}),
  paymentMethodId: fc.constantFrom('cash', 'card', 'eMoney'),
};

const expenseArbitrary = fc
  .record({
    ...commonFields,
    kind: fc.constantFrom('expense', 'refund'),
    categoryId: fc.constantFrom('food', 'housing', 'transport', 'other'),
    purpose: fc.constantFrom('living', 'business'),
  })
  .map(buildExpense);

const incomeArbitrary = fc
  .record({...commonFields, kind: fc.constantFrom('income', 'businessIncome')})
  .map(buildIncome);

const entriesArbitrary = fc.array(fc.oneof(expenseArbitrary, incomeArbitrary), {
  maxLength: 150,
  size: 'max',
});

const scopeArbitrary = fc.record({
  month: fc.constantFrom('2027-12', '2028-01', '2028-02'),
  monthStartDay: fc.integer({min: 1, max: 28}),
});

function getExpectedTotal(entries, {month, monthStartDay}, field) {
  const monthEntries = entries.filter(
    entry => getLedgerMonth(entry.date, monthStartDay) === month,
  );
  return sumBy(monthEntries, entry => entry.amount * SIGNS[field][entry.kind]);
}

async function assertForAnyLedger(assertTotals) {
  const database = await createTestDatabase();
  const property = fc.asyncProperty(
    entriesArbitrary,
    scopeArbitrary,
    async (entries, scope) => {
      await database.deleteFrom('entries').execute();
      await createEntries(database, entries);
      await assertTotals(database, entries, scope);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
}

async function readScreenData(database, scope) {
  const range = getMonthRange(scope.month, scope.monthStartDay);
  return {
    header: await getEntryTotals(database, range),
    days: await listDayTotals(database, range),
    summary: await getMonthSummary(database, scope),
  };
}

function sumSpending(rows) {
  return sumBy(rows, row => row.spending);
}

function expectSummarySpending(summary, expected) {
  expect(sumSpending(summary.categoryTotals)).toBe(expected);
  expect(sumSpending(summary.paymentMethodTotals)).toBe(expected);
  expect(summary.trend.at(-1).spending).toBe(expected);
}

jest.setTimeout(TIMEOUT_MS);

it('gives the same spending in the header, calendar, categories, payment methods and trend', () =>
  assertForAnyLedger(async (database, entries, scope) => {
    const expected = getExpectedTotal(entries, scope, 'spending');

    const {header, days, summary} = await readScreenData(database, scope);

    expect(header.spending).toBe(expected);
    expect(sumSpending(days)).toBe(expected);
    expectSummarySpending(summary, expected);
  }));

it('gives the same income in the header, calendar and trend', () =>
  assertForAnyLedger(async (database, entries, scope) => {
    const expected = getExpectedTotal(entries, scope, 'income');

    const {header, days, summary} = await readScreenData(database, scope);

    expect(header.income).toBe(expected);
    expect(sumBy(days, day => day.income)).toBe(expected);
    expect(summary.trend.at(-1).income).toBe(expected);
  }));

it.each(['living', 'business'])(
  'gives the same %s spending throughout a narrowed summary',
  purpose =>
    assertForAnyLedger(async (database, entries, scope) => {
      const purposeEntries = entries.filter(entry => entry.purpose === purpose);
      const expected = getExpectedTotal(purposeEntries, scope, 'spending');

      const summary = await getMonthSummary(database, {...scope, purpose});

      expectSummarySpending(summary, expected);
    }),
);
