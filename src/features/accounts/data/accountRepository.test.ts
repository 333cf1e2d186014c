import {createEntries} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildAccount, buildExpense, TODAY} from '@test/factories';

import {
  createAccount,
  listAccountSummaries,
  saveAccount,
} from './accountRepository';
import {listPaymentMethods} from './paymentMethodRepository';

let database;
let wallet;

beforeEach(async () => {
  database = await createTestDatabase();
  wallet = await createAccount(
    database,
    buildAccount({openingBalance: 10_000}),
  );
  await createEntries(database, [
    buildExpense({accountId: wallet.id, amount: 1_000, date: '2027-01-17'}),
    buildExpense({accountId: wallet.id, amount: 20_000, date: '2027-01-20'}),
  ]);
});

it("leaves future-dated moves out of today's balance only", async () => {
  expect(await listAccountSummaries(database, TODAY)).toMatchObject([
    {balance: -11_000, balanceToday: 9_000},
  ]);
});

it('ignores future-dated moves for the last used date', async () => {
  expect(await listAccountSummaries(database, TODAY)).toMatchObject([
    {lastUsedDate: '2027-01-17'},
  ]);
});

it('links exactly the selected payment methods', async () => {
  await saveAccount(
    database,
    wallet.id,
    buildAccount({paymentMethodIds: ['cash']}),
  );

  await saveAccount(
    database,
    wallet.id,
    buildAccount({paymentMethodIds: ['card']}),
  );

  const methods = await listPaymentMethods(database);
  expect(
    methods.filter(method => method.defaultAccountId === wallet.id),
  ).toMatchObject([{id: 'card'}]);
});
