import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {createId, createTimestamp} from '@/database/values';

import type {Account, AccountInput} from '../domain/account';

const ACCOUNT_BALANCE = sql<number>`accounts.openingBalance + (select coalesce(sum(amount), 0) from accountMoves where accountId = accounts.id)`;

export function listAccounts(database: Database): Promise<Account[]> {
  return database
    .selectFrom('accounts')
    .selectAll()
    .orderBy('createdAt')
    .execute();
}

export async function createAccount(
  database: Database,
  input: AccountInput,
): Promise<Account> {
  const account = {...input, id: createId(), createdAt: createTimestamp()};
  await database.insertInto('accounts').values(account).execute();
  return account;
}

export async function getAccountBalance(
  database: Database,
  accountId: string,
): Promise<number> {
  const {balance} = await database
    .selectFrom('accounts')
    .select(ACCOUNT_BALANCE.as('balance'))
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return balance;
}
