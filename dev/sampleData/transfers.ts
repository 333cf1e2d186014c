import type {AccountMoveRow} from '@/database/tables';
import {createTransfer} from '@/features/accounts/data/transferRepository';
import type {Account} from '@/features/accounts/domain/account';
import {sumBy} from '@/utils/collections';
import {addMonthsToDate, getCalendarMonth, getDateInMonth} from '@/utils/dates';

import type {SampleAccounts} from './accounts';
import type {SampleContext} from './sampleContext';

const CARD_SETTLEMENT_DAY = 27;

type DatedAmount = Pick<AccountMoveRow, 'date' | 'amount'>;

function listMoves(
  {transaction}: SampleContext,
  account: Account,
): Promise<DatedAmount[]> {
  return transaction
    .selectFrom('accountMoves')
    .select(['date', 'amount'])
    .where('accountId', '=', account.id)
    .orderBy('date')
    .execute();
}

/** Adds `amount` whenever the balance falls below half of it. */
async function planTopUps(
  context: SampleContext,
  account: Account,
  amount: number,
): Promise<DatedAmount[]> {
  const topUps: DatedAmount[] = [];
  let balance = account.openingBalance;
  for (const move of await listMoves(context, account)) {
    balance += move.amount;
    if (balance < amount / 2) {
      topUps.push({date: move.date, amount});
      balance += amount;
    }
  }
  return topUps;
}

/** Each month pays the previous month's charges. */
async function planSettlements(
  context: SampleContext,
  card: Account,
): Promise<DatedAmount[]> {
  const moves = await listMoves(context, card);
  const settlements: DatedAmount[] = [];
  let amount = -card.openingBalance;
  let date = getDateInMonth(
    getCalendarMonth(context.startDate),
    CARD_SETTLEMENT_DAY,
  );
  while (date <= context.today) {
    settlements.push({date, amount});
    const month = getCalendarMonth(date);
    const charges = moves.filter(move => getCalendarMonth(move.date) === month);
    amount = -sumBy(charges, move => move.amount);
    date = addMonthsToDate(date, 1);
  }
  return settlements;
}

/** Funds the other three accounts from the bank. Call it after the entries exist. */
export async function addSampleTransfers(
  context: SampleContext,
  {bankTransfer: bank, cash, eMoney, card}: SampleAccounts,
): Promise<void> {
  const {transaction, localize} = context;

  async function addTransfers(
    target: Account,
    memo: string,
    transfers: DatedAmount[],
  ): Promise<void> {
    for (const transfer of transfers) {
      await createTransfer(transaction, {
        ...transfer,
        sourceAccountId: bank.id,
        targetAccountId: target.id,
        memo,
      });
    }
  }

  await addTransfers(
    cash,
    localize('ATM withdrawal', 'ATMで引き出し'),
    await planTopUps(context, cash, 30_000),
  );
  await addTransfers(
    eMoney,
    localize('Top-up', 'チャージ'),
    await planTopUps(context, eMoney, 5_000),
  );
  await addTransfers(
    card,
    localize('Card payment', 'カードの引き落とし'),
    await planSettlements(context, card),
  );
}
