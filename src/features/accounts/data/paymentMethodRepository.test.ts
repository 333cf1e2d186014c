import {createEntry} from '@/features/ledger/data/entryRepository';
import {
  createBankAndWallet,
  getBalancesByName,
  listEntryValues,
} from '@test/accountHelpers';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense} from '@test/factories';

import {
  createPaymentMethod,
  deletePaymentMethod,
  listPaymentMethods,
  reorderPaymentMethods,
  setDefaultAccount,
} from './paymentMethodRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listIds() {
  return (await listPaymentMethods(database)).map(method => method.id);
}

it('adds a payment method last', async () => {
  const id = await createPaymentMethod(database, {
    name: 'QR',
    defaultAccountId: null,
  });

  expect(await listIds()).toEqual([
    'cash',
    'card',
    'eMoney',
    'bankTransfer',
    id,
  ]);
});

it('saves the order', async () => {
  await reorderPaymentMethods(database, [
    'card',
    'eMoney',
    'cash',
    'bankTransfer',
  ]);

  expect(await listIds()).toEqual(['card', 'eMoney', 'cash', 'bankTransfer']);
});

it('reassigns the entries of a deleted payment method', async () => {
  await createEntry(database, buildExpense({paymentMethodId: 'cash'}));

  await deletePaymentMethod(database, 'cash', 'card');

  expect(await listEntryValues(database, 'paymentMethodId')).toEqual(['card']);
});

it("does not move reassigned entries to the target's default account", async () => {
  const {bank, wallet} = await createBankAndWallet(database);
  await setDefaultAccount(database, ['card'], bank.id);
  await createEntry(
    database,
    buildExpense({accountId: wallet.id, amount: 1_000}),
  );

  await deletePaymentMethod(database, 'cash', 'card');

  expect(await getBalancesByName(database)).toEqual({
    Bank: 100_000,
    Wallet: 9_000,
  });
});

it('rejects deleting the last payment method', async () => {
  for (const id of ['card', 'eMoney', 'bankTransfer']) {
    await deletePaymentMethod(database, id, null);
  }

  await expect(deletePaymentMethod(database, 'cash', null)).rejects.toThrow(
    'last payment method',
  );
});
