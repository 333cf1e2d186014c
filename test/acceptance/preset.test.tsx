import {createPreset} from '@/features/ledger/data/presetRepository';
import {pressButton} from '@test/interactions';
import {buildPreset} from '@test/ledgerFixtures';
import {listStoredEntries} from '@test/ledgerInteractions';
import {renderApp} from '@test/renderApp';

it('saves an entry with the values of the tapped preset', async () => {
  const values = {
    amount: 800,
    categoryId: 'eatingOut',
    paymentMethodId: 'eMoney',
    purpose: 'business',
    note: 'Set menu',
  };
  const {database} = await renderApp({
    seed: seedDatabase =>
      createPreset(seedDatabase, buildPreset({name: 'Lunch', ...values})),
  });

  await pressButton('Add');
  await pressButton('Lunch ¥800');
  await pressButton('Save');

  expect(await listStoredEntries(database)).toMatchObject([values]);
});
