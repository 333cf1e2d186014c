import {
  createEntries,
  createEntry,
} from '@/features/ledger/data/entryRepository';
import {createBankAndWallet} from '@test/accountHelpers';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, buildIncome} from '@test/factories';

import {listMovements} from './movementRepository';
import {createTransfer} from './transferRepository';

let database;
let wallet;
let withdrawal;

beforeEach(async () => {
  database = await createTestDatabase();
  ({wallet, withdrawal} = await createBankAndWallet(database));
});

it('computes the running balance in date order', async () => {
  await createEntries(database, [
    buildExpense({accountId: wallet.id, amount: 3_000, date: '2027-01-15'}),
    buildIncome({accountId: wallet.id, amount: 500, date: '2027-01-02'}),
  ]);

  expect(await listMovements(database, wallet.id, null)).toMatchObject([
    {amount: -3_000, runningBalance: 7_500},
    {amount: 500, runningBalance: 10_500},
  ]);
});

it('continues the running balance on the next page within one date', async () => {
  const expense = buildExpense({accountId: wallet.id, amount: 10});
  await createEntries(database, Array(102).fill(expense));
  const firstPage = await listMovements(database, wallet.id, null);

  const secondPage = await listMovements(database, wallet.id, firstPage.at(-1));

  expect(secondPage).toMatchObject([
    {runningBalance: 9_980},
    {runningBalance: 9_990},
  ]);
});

it("shows an entry's note and category", async () => {
  const entry = await createEntry(
    database,
    buildExpense({accountId: wallet.id, note: 'Bakery'}),
  );

  expect(await listMovements(database, wallet.id, null)).toMatchObject([
    {
      memo: 'Bakery',
      origin: {type: 'entry', entryId: entry.id, category: {id: 'food'}},
    },
  ]);
});

it("names a transfer's other account", async () => {
  await createTransfer(database, withdrawal);

  expect(await listMovements(database, wallet.id, null)).toMatchObject([
    {origin: {type: 'transfer', otherAccountName: 'Bank'}},
  ]);
});
