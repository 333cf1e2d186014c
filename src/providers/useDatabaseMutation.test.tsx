import {screen} from '@testing-library/react-native';
import {sql} from 'kysely';

import {createFixedRule} from '@/features/fixed-costs/data/fixedRuleRepository';
import {buildFixedRule} from '@test/accountHelpers';
import {addExpense} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

it('shows the error toast when a write fails', async () => {
  const {services} = await renderApp();
  services.sqlEngine.failNextStatement(/COMMIT/);

  await addExpense('5', 'Food');

  expect(screen.getByText(/^Couldn't save\. Nothing/)).toBeOnTheScreen();
});

it('names the cause when the storage is full', async () => {
  await renderApp({
    seed: async database => {
      // Posting ten years of entries at launch needs new pages.
      const rule = buildFixedRule({startMonth: '2017-01'});
      await createFixedRule(database, rule, '2017-01-01');
      await sql`PRAGMA max_page_count = 1`.execute(database);
    },
  });

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
