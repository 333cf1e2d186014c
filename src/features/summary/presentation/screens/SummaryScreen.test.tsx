import {fireEvent, screen} from '@testing-library/react-native';

import {createEntries} from '@/features/ledger/data/entryRepository';
import {buildExpense} from '@test/factories';
import {insertClosedItems} from '@test/insertClosedItems';
import {pressButton, pressByRole} from '@test/interactions';
import {pressKeys} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

const EXPENSES = [
  {amount: 3_000, note: 'January market'},
  {amount: 1_800, note: 'December market', date: '2026-12-10'},
  {
    amount: 1_000,
    note: 'Client visit',
    categoryId: 'transport',
    paymentMethodId: 'card',
    purpose: 'business',
  },
];

async function renderSummary({expenses = EXPENSES, discardedItems = []} = {}) {
  const app = await renderApp({
    seed: async database => {
      await createEntries(database, expenses.map(buildExpense));
      await insertClosedItems(database, discardedItems);
    },
  });
  await pressButton('Summary');
  return app;
}

it("shows a category's share, amount and change", async () => {
  await renderSummary();

  await pressButton('All categories');

  expect(screen.getByRole('button', {name: 'Food'})).toHaveTextContent(
    'Food75%¥3,000+¥1,200 vs Dec',
  );
});

it("opens a category's entries of the month", async () => {
  await renderSummary();
  await pressButton('All categories');

  await pressButton('Food');

  expect(screen.getByText('January market')).toBeOnTheScreen();
  expect(screen.queryByText('December market')).toBeNull();
  expect(screen.queryByText('Client visit')).toBeNull();
});

it("opens a payment method's entries", async () => {
  await renderSummary();

  await pressButton('Card');

  expect(screen.getByText('Client visit')).toBeOnTheScreen();
  expect(screen.queryByText('January market')).toBeNull();
});

it('narrows the donut to business', async () => {
  await renderSummary();

  await pressByRole('radio', 'Business');

  expect(
    screen.getByLabelText('Spent ¥1,000, Transport 100%'),
  ).toBeOnTheScreen();
});

it('adds a business expense from the empty business summary', async () => {
  await renderSummary({expenses: []});
  await pressByRole('radio', 'Business');

  await pressButton('Add an entry');
  await pressByRole('radio', 'Food');
  await pressKeys(['8', 'Save']);

  expect(screen.getByLabelText('Spent ¥8, Food 100%')).toBeOnTheScreen();
});

it('shows a negative total for a month with only a refund', async () => {
  await renderSummary({expenses: [{kind: 'refund', amount: 500}]});

  expect(screen.getByLabelText('Spent −¥500')).toBeOnTheScreen();
});

it('shows the figures of a tapped trend month', async () => {
  await renderSummary();

  fireEvent.press(screen.getByText('12'));

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('¥1,800')).toBeOnTheScreen();
});

it('steps to an earlier trend month', async () => {
  await renderSummary();

  await pressButton('Earlier month in the chart');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('loads the month on retry after a failed read', async () => {
  const {services} = await renderSummary();
  services.sqlEngine.failNextStatement(/union all/);
  await pressButton('Previous month');

  await pressButton('Try again');

  expect(screen.getByLabelText('Spent ¥1,800, Food 100%')).toBeOnTheScreen();
});

it('gives a tip for the food that was discarded', async () => {
  await renderSummary({discardedItems: [{name: 'Spinach', price: 150}]});

  expect(
    screen.getByText('Leafy greens keep longer standing up.'),
  ).toBeOnTheScreen();
});

it('says how many discarded items had no price', async () => {
  await renderSummary({
    discardedItems: [{price: 150}, {price: null}, {price: null}],
  });

  await pressButton(/went unused/);

  expect(screen.getByText(/^2 items had no price/)).toBeOnTheScreen();
});
