import {screen} from '@testing-library/react-native';

import {createFridgeItems} from '@/features/fridge/data/fridgeRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {buildExpense, buildFridgeItem} from '@test/factories';
import {openTab, pressButton} from '@test/interactions';
import {renderApp} from '@test/renderApp';

it('shows ¥300 (15%) after a ¥300 item is thrown away', async () => {
  await renderApp({
    seed: async database => {
      await createEntry(database, buildExpense({amount: 2_000}));
      await createFridgeItems(database, [buildFridgeItem({price: 300})]);
    },
  });
  await openTab('Fridge');

  await pressButton('Thrown away: Milk');
  await openTab('Ledger');
  await pressButton('Summary');

  expect(
    screen.getByText('About ¥300 (15%) of food spending went unused'),
  ).toBeOnTheScreen();
});
