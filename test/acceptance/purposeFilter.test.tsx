import {screen} from '@testing-library/react-native';

import {createEntries} from '@/features/ledger/data/entryRepository';
import {buildExpense} from '@test/factories';
import {pressButton, pressByRole} from '@test/interactions';
import {renderApp} from '@test/renderApp';

it('shows only the business expense when filtered by business', async () => {
  await renderApp({
    seed: database =>
      createEntries(database, [
        buildExpense({note: 'Groceries', purpose: 'living'}),
        buildExpense({note: 'Client lunch', purpose: 'business'}),
      ]),
  });

  await pressButton('Filter');
  await pressByRole('radio', 'Business');
  await pressButton('Show 1 entry');

  expect(screen.getByText('Client lunch')).toBeOnTheScreen();
  expect(screen.queryByText('Groceries')).toBeNull();
});
