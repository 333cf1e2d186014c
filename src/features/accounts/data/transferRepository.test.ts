import {getEntryTotals} from '@/features/ledger/data/entryTotalsRepository';
import {createBankAndWallet, getBalancesByName} from '@test/accountHelpers';
import {createTestDatabase} from '@test/createTestDatabase';
import {TODAY} from '@test/factories';

import {
  createTransfer,
  deleteTransfer,
  getTransfer,
  insertTransfer,
  updateTransfer,
} from './transferRepository';

let database;
let bank;
let wallet;
let withdrawal;
let transfer;

beforeEach(async () => {
  database = await createTestDatabase();
  ({bank, wallet, withdrawal} = await createBankAndWallet(database));
  transfer = await createTransfer(database, withdrawal);
});

it('moves both balances by the same amount', async () => {
  expect(await getBalancesByName(database)).toEqual({
    Bank: 70_000,
    Wallet: 40_000,
  });
});

it('counts as neither spending nor income', async () => {
  expect(await getEntryTotals(database, {start: TODAY, end: TODAY})).toEqual({
    spending: 0,
    income: 0,
  });
});

it('replaces both moves when the direction and amount change', async () => {
  await updateTransfer(database, transfer.id, {
    ...withdrawal,
    sourceAccountId: wallet.id,
    targetAccountId: bank.id,
    amount: 4_000,
  });

  expect(await getBalancesByName(database)).toEqual({
    Bank: 104_000,
    Wallet: 6_000,
  });
});

it('restores both balances when deleted', async () => {
  await deleteTransfer(database, transfer.id);

  expect(await getBalancesByName(database)).toEqual({
    Bank: 100_000,
    Wallet: 10_000,
  });
});

it('is unchanged after a delete is undone', async () => {
  await insertTransfer(database, await deleteTransfer(database, transfer.id));

  expect(await getTransfer(database, transfer.id)).toEqual(transfer);
});
