import {
  createFixedRule,
  listFixedRules,
} from '@/features/fixed-costs/data/fixedRuleRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {
  buildFixedRule,
  createBankAndWallet,
  getBalancesByName,
  listEntryValues,
} from '@test/accountHelpers';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildAccount, buildExpense, TODAY} from '@test/factories';

import {
  countAccountReferences,
  deleteAccount,
} from './accountDeletionRepository';
import {createAccount} from './accountRepository';
import {adjustBalance} from './adjustmentRepository';
import {listMovements} from './movementRepository';
import {listPaymentMethods, setDefaultAccount} from './paymentMethodRepository';
import {createTransfer, getTransfer} from './transferRepository';

let database;
let bank;
let wallet;
let withdrawal;

beforeEach(async () => {
  database = await createTestDatabase();
  ({bank, wallet, withdrawal} = await createBankAndWallet(database));
});

describe('with a target account', () => {
  it('leaves the total unchanged', async () => {
    await createEntry(
      database,
      buildExpense({accountId: wallet.id, amount: 3_000}),
    );
    await createTransfer(database, withdrawal);

    await deleteAccount(database, wallet.id, bank.id);

    expect(await getBalancesByName(database)).toEqual({Bank: 107_000});
  });

  it('reassigns the entries', async () => {
    await createEntry(database, buildExpense({accountId: wallet.id}));

    await deleteAccount(database, wallet.id, bank.id);

    expect(await listEntryValues(database, 'accountId')).toEqual([bank.id]);
  });

  it('reassigns the fixed-cost rules', async () => {
    await createFixedRule(
      database,
      buildFixedRule({accountId: wallet.id}),
      TODAY,
    );

    await deleteAccount(database, wallet.id, bank.id);

    expect(await listFixedRules(database)).toMatchObject([
      {accountId: bank.id},
    ]);
  });

  it("reassigns a payment method's default account", async () => {
    await setDefaultAccount(database, ['cash'], wallet.id);

    await deleteAccount(database, wallet.id, bank.id);

    const [cash] = await listPaymentMethods(database);
    expect(cash.defaultAccountId).toBe(bank.id);
  });

  it('drops the transfers between the two accounts', async () => {
    await createTransfer(database, withdrawal);

    await deleteAccount(database, wallet.id, bank.id);

    expect(await listMovements(database, bank.id, null)).toEqual([]);
  });

  it('keeps a transfer with a third account', async () => {
    const savings = await createAccount(
      database,
      buildAccount({name: 'Savings'}),
    );
    const transfer = await createTransfer(database, withdrawal);

    await deleteAccount(database, wallet.id, savings.id);

    expect(await getTransfer(database, transfer.id)).toEqual({
      ...transfer,
      targetAccountId: savings.id,
    });
  });

  it('rejects the account itself as the target', async () => {
    await expect(deleteAccount(database, wallet.id, wallet.id)).rejects.toThrow(
      'targetId must differ',
    );
  });
});

describe('without a target account', () => {
  it('deletes an account that has only adjustments', async () => {
    await adjustBalance(
      database,
      wallet.id,
      {countedBalance: 0, memo: ''},
      TODAY,
    );

    await deleteAccount(database, wallet.id, null);

    expect(await getBalancesByName(database)).toEqual({Bank: 100_000});
  });

  it('rejects an account that has an entry', async () => {
    await createEntry(database, buildExpense({accountId: wallet.id}));

    await expect(deleteAccount(database, wallet.id, null)).rejects.toThrow(
      'FOREIGN KEY',
    );
  });

  it('rejects an account that has a transfer', async () => {
    await createTransfer(database, withdrawal);

    await expect(deleteAccount(database, wallet.id, null)).rejects.toThrow(
      'FOREIGN KEY',
    );
  });
});

it('counts the records that refer to an account', async () => {
  await createFixedRule(
    database,
    buildFixedRule({accountId: wallet.id, startMonth: '2026-12'}),
    TODAY,
  );
  await createTransfer(database, withdrawal);

  expect(await countAccountReferences(database, wallet.id)).toEqual([
    {source: 'entries', count: 2},
    {source: 'fixedRules', count: 1},
    {source: 'transfers', count: 1},
  ]);
});
