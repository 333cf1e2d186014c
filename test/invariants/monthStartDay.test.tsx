import {screen} from '@testing-library/react-native';

import {saveBudget} from '@/features/budgets/data/budgetRepository';
import {createEntries} from '@/features/ledger/data/entryRepository';
import {buildExpense, buildIncome} from '@test/factories';
import {insertClosedItems} from '@test/insertClosedItems';
import {pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const EXPECTED_RANGE = 'Jan 25 – Feb 24';

/** One record lies on each side of both boundaries. The month holds ¥5,000 and a ¥500 loss. */
async function seedBoundaryRecords(database, services) {
  services.clock.setNow(new Date(2027, 1, 10, 12));
  await saveBudget(database, {
    categoryId: 'food',
    startMonth: '2027-01',
    amount: 20_000,
  });
  await createEntries(database, [
    buildExpense({date: '2027-01-24', amount: 10}),
    buildExpense({date: '2027-01-25', amount: 2_000}),
    buildExpense({date: '2027-02-24', amount: 3_000}),
    buildExpense({date: '2027-02-25', amount: 40}),
    buildIncome({kind: 'businessIncome', date: '2027-01-01', amount: 700}),
  ]);
  await insertClosedItems(database, [
    {closedOn: '2027-01-24', price: 1},
    {closedOn: '2027-01-25', price: 200},
    {closedOn: '2027-02-24', price: 300},
    {closedOn: '2027-02-25', price: 4},
  ]);
}

describe('on Feb 10 with months that start on the 25th', () => {
  beforeEach(() =>
    renderApp({settings: {monthStartDay: 25}, seed: seedBoundaryRecords}),
  );

  it('totals Jan 25 to Feb 24 in the ledger', () => {
    expect(screen.getByText(EXPECTED_RANGE)).toBeOnTheScreen();
    expect(screen.getByText('¥5,000')).toBeOnTheScreen();
  });

  it.each([
    ['Calendar', '¥5,000'],
    ['Budgets', '¥5,000 / ¥20,000'],
  ])('totals Jan 25 to Feb 24 in %s', async (shortcut, expectedText) => {
    await pressButton(shortcut);

    expect(screen.getByText(EXPECTED_RANGE)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('totals Jan 25 to Feb 24 in the summary', async () => {
    await pressButton('Summary');

    expect(screen.getByText(EXPECTED_RANGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent ¥5,000, Food 100%')).toBeOnTheScreen();
  });

  it('totals Jan 25 to Feb 24 in the trend', async () => {
    await pressButton('Summary');

    expect(
      screen.getByLabelText(`${EXPECTED_RANGE}: Income ¥0, Expense ¥5,000`, {
        exact: false,
      }),
    ).toBeOnTheScreen();
  });

  it('totals Jan 25 to Feb 24 in food loss', async () => {
    const expectedText = 'About ¥500 (10%) of food spending went unused';
    await pressButton('Summary');

    await pressButton(expectedText);

    expect(screen.getByText(EXPECTED_RANGE)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps calendar months in the business year', async () => {
    await pressButton('Summary');

    await pressButton('Business year');

    expect(
      screen.getByLabelText('Jan: income ¥700, expenses ¥0, profit ¥700'),
    ).toBeOnTheScreen();
  });
});
