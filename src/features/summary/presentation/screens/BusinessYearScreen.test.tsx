import {screen} from '@testing-library/react-native';

import {createEntries} from '@/features/ledger/data/entryRepository';
import {buildExpense, buildIncome} from '@test/factories';
import {enterText, pressButton, pressByRole} from '@test/interactions';
import {pressKeys} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

import {saveBusinessShare} from '../../data/businessShareRepository';

const RENT_SHARE = {year: 2027, categoryId: 'housing', percentage: 25};

async function renderBusinessYear(share) {
  const app = await renderApp({
    seed: async database => {
      await createEntries(database, [
        buildIncome({
          kind: 'businessIncome',
          categoryId: 'sales',
          amount: 48_000,
        }),
        buildExpense({categoryId: 'housing', amount: 80_000}),
      ]);
      if (share) await saveBusinessShare(database, share);
    },
  });
  await pressButton('Summary');
  await pressButton('Business year');
  return app;
}

it('lowers the profit by a new business-use share', async () => {
  await renderBusinessYear();
  await pressButton('Business use');
  await pressButton('Housing');

  await enterText('Business-use percentage', '25');
  await pressButton('Save');
  await pressButton('Back');

  expect(
    screen.getByLabelText(
      'Total: income ¥48,000, expenses ¥20,000, profit ¥28,000',
    ),
  ).toBeOnTheScreen();
});

it('removes a percentage', async () => {
  await renderBusinessYear(RENT_SHARE);
  await pressButton('Business use');
  await pressButton('Housing');

  await pressButton('Remove');

  expect(screen.queryByText('25%')).toBeNull();
});

it("copies the previous year's percentages", async () => {
  await renderBusinessYear({...RENT_SHARE, year: 2026});
  await pressButton('Business use');

  await pressButton('Use the percentages from 2026');

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

it('shares the report as a CSV file', async () => {
  const {services} = await renderBusinessYear(RENT_SHARE);

  await pressButton('Export as CSV');

  const [file] = services.sharing.sharedFiles;
  expect(file.name).toBe('okatte-business-2027.csv');
  expect(Buffer.from(file.bytes).toString()).toContain(
    'Expenses,Housing,25,20000,20000,0,',
  );
});

it('offers no export for a year without business entries', async () => {
  await renderBusinessYear();

  await pressButton('Previous year');

  expect(screen.queryByRole('button', {name: 'Export as CSV'})).toBeNull();
});

it('adds a business expense to the empty year on screen', async () => {
  await renderBusinessYear();
  await pressButton('Previous year');

  await pressButton('Add an entry');
  await pressByRole('radio', 'Food');
  await pressKeys(['8', 'Save']);

  expect(
    screen.getByLabelText('Total: income ¥0, expenses ¥8, profit −¥8'),
  ).toBeOnTheScreen();
});
