import {
  createAccount,
  listAccountSummaries,
} from '@/features/accounts/data/accountRepository';
import {createTransfer} from '@/features/accounts/data/transferRepository';

import {buildAccount, TODAY} from './factories';

/** A bank with ¥100,000, a wallet with ¥10,000, and an unsaved ¥30,000 withdrawal. */
export async function createBankAndWallet(database) {
  const bank = await createAccount(
    database,
    buildAccount({name: 'Bank', openingBalance: 100_000}),
  );
  const wallet = await createAccount(
    database,
    buildAccount({name: 'Wallet', openingBalance: 10_000}),
  );
  const withdrawal = {
    sourceAccountId: bank.id,
    targetAccountId: wallet.id,
    amount: 30_000,
    date: TODAY,
    memo: '',
  };
  return {bank, wallet, withdrawal};
}

export async function seedWithdrawal(database) {
  const {withdrawal} = await createBankAndWallet(database);
  return createTransfer(database, withdrawal);
}

export async function getBalancesByName(database) {
  const accounts = await listAccountSummaries(database, TODAY);
  return Object.fromEntries(accounts.map(({name, balance}) => [name, balance]));
}

export function buildFixedRule(overrides = {}) {
  return {
    name: 'Rent',
    kind: 'expense',
    amount: 8_000,
    categoryId: 'housing',
    paymentMethodId: 'bankTransfer',
    accountId: null,
    purpose: 'living',
    dayOfMonth: 10,
    intervalMonths: 1,
    startMonth: '2027-01',
    isActive: true,
    ...overrides,
  };
}

/** The values of one column of `entries`, in date order. */
export async function listEntryValues(database, column) {
  const rows = await database
    .selectFrom('entries')
    .select(column)
    .orderBy('date')
    .execute();
  return rows.map(row => row[column]);
}
