import {screen} from '@testing-library/react-native';

import {createBankAndWallet} from '@test/accountHelpers';
import {enterText, pressButton, selectOption} from '@test/interactions';
import {renderApp} from '@test/renderApp';

import {listPaymentMethods} from '../../data/paymentMethodRepository';

async function renderPaymentMethods() {
  const app = await renderApp({
    seed: createBankAndWallet,
    settings: {lastTab: 'Settings'},
  });
  await pressButton('Payment methods');
  return app;
}

it('sets a default account without fixing the translated name', async () => {
  const {database} = await renderPaymentMethods();

  await pressButton(/^Cash/);
  await selectOption('Default account', 'Wallet');
  await pressButton('Save');

  const [cash] = await listPaymentMethods(database);
  expect(cash).toMatchObject({
    name: null,
    defaultAccountId: expect.any(String),
  });
});

it('rejects a duplicate name', async () => {
  await renderPaymentMethods();

  await pressButton('Add a payment method');
  await enterText('Name', 'cash');
  await pressButton('Save');

  expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
});

it('deletes an unused payment method after confirmation', async () => {
  const {database} = await renderPaymentMethods();
  await pressButton(/^E-money/);
  await pressButton('Delete');

  await pressButton('Delete');

  expect(await listPaymentMethods(database)).toMatchObject([
    {id: 'cash'},
    {id: 'card'},
    {id: 'bankTransfer'},
  ]);
});
