import type {AccountRow} from '@/database/tables';
import {sumBy} from '@/utils/collections';
import type {IsoDate} from '@/utils/dates';

export type Account = AccountRow;

export type AccountInput = Omit<Account, 'id' | 'createdAt'>;

export interface AccountSummary extends Account {
  /** Includes future-dated moves. */
  balance: number;
  balanceToday: number;
  /** The date of the latest move up to today. */
  lastUsedDate: IsoDate | null;
}

interface BalanceTotals {
  balance: number;
  balanceToday: number;
  assets: number;
  /** The sum of the negative balances, as a positive amount. */
  liabilities: number;
}

export function getBalanceTotals(
  accounts: readonly AccountSummary[],
): BalanceTotals {
  return {
    balance: sumBy(accounts, account => account.balance),
    balanceToday: sumBy(accounts, account => account.balanceToday),
    assets: sumBy(accounts, account => Math.max(account.balance, 0)),
    liabilities: sumBy(accounts, account => Math.max(-account.balance, 0)),
  };
}
