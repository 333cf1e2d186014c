import {screen} from '@testing-library/react-native';

import {createEntry} from '@/features/ledger/data/entryRepository';
import {buildExpense} from '@test/factories';
import {enterText, pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {saveBudget} from '../../data/budgetRepository';

async function renderBudgets() {
  const app = await renderApp({
    seed: async database => {
      await saveBudget(database, {
        categoryId: 'food',
        startMonth: '2026-12',
        amount: 10_000,
      });
      await createEntry(
        database,
        buildExpense({date: '2026-12-10', amount: 6_000}),
      );
    },
  });
  await pressButton('Budgets');
  return app;
}

async function renderFoodSheet() {
  const app = await renderBudgets();
  await pressButton('Food');
  return app;
}

it('leaves the previous month as it was when a budget is raised', async () => {
  await renderFoodSheet();
  await enterText('Monthly budget', '20000');
  await pressButton('Save');

  await pressButton('Previous month');

  expect(screen.getByText('¥6,000 / ¥10,000')).toBeOnTheScreen();
});

it('fills the amount from the recent average', async () => {
  await renderFoodSheet();

  await pressButton('Use this amount');
  await pressButton('Save');

  expect(screen.getByText('¥0 / ¥6,000')).toBeOnTheScreen();
});

it('rejects a budget of zero', async () => {
  await renderFoodSheet();

  await enterText('Monthly budget', '0');
  await pressButton('Save');

  expect(screen.getByText('Enter ¥1 or more.')).toBeOnTheScreen();
});

it('keeps the typed amount when the save fails', async () => {
  const {services} = await renderFoodSheet();
  await enterText('Monthly budget', '20000');

  services.sqlEngine.failNextStatement(/insert into "budgets"/);
  await pressButton('Save');

  expect(screen.getByLabelText('Monthly budget')).toHaveDisplayValue('20000');
});

it('asks before closing an edited sheet', async () => {
  await renderFoodSheet();
  await enterText('Monthly budget', '20000');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes a budget', async () => {
  await renderFoodSheet();

  await pressButton('Remove');

  expect(screen.getByText('No budgets this month')).toBeOnTheScreen();
});

it('restores a removed budget on undo', async () => {
  await renderFoodSheet();
  await pressButton('Remove');

  await pressButton('Undo');

  expect(screen.getByText('¥0 / ¥10,000')).toBeOnTheScreen();
});

it('opens the fixed costs', async () => {
  await renderBudgets();

  await pressButton('Fixed costs');

  expect(screen.getByRole('heading', {name: 'Fixed costs'})).toBeOnTheScreen();
});
