import {createEntry} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildAccount, buildExpense, TODAY} from '@test/factories';

import {createAccount, getAccountBalance} from './accountRepository';
import {adjustBalance, deleteAdjustment} from './adjustmentRepository';
import {listMovements} from './movementRepository';

let database;
let wallet;

beforeEach(async () => {
  database = await createTestDatabase();
  wallet = await createAccount(
    database,
    buildAccount({openingBalance: 10_000}),
  );
});

function adjustWallet(countedBalance) {
  return adjustBalance(database, wallet.id, {countedBalance, memo: ''}, TODAY);
}

it.each([12_000, 0, -500])('sets the balance to %i', async countedBalance => {
  await adjustWallet(countedBalance);

  expect(await getAccountBalance(database, wallet.id)).toBe(countedBalance);
});

it('applies a future-dated move after the counted balance', async () => {
  await createEntry(
    database,
    buildExpense({accountId: wallet.id, amount: 3_000, date: '2027-01-25'}),
  );

  await adjustWallet(9_500);

  expect(await getAccountBalance(database, wallet.id)).toBe(6_500);
});

it('records nothing when the balance matches', async () => {
  await adjustWallet(10_000);

  expect(await listMovements(database, wallet.id, null)).toEqual([]);
});

it('restores the balance when the adjustment is deleted', async () => {
  await adjustWallet(9_500);
  const [adjustment] = await listMovements(database, wallet.id, null);

  await deleteAdjustment(database, adjustment.id);

  expect(await getAccountBalance(database, wallet.id)).toBe(10_000);
});
