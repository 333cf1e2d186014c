import {sql} from 'kysely';

import type {Database} from '@/database/database';
import type {AccountMoveRow, CategoryRow} from '@/database/tables';
import {indexById} from '@/utils/collections';

import type {Movement, MovementOrigin} from '../domain/movement';
import {getAccountBalance} from './accountRepository';

export const MOVEMENT_PAGE_SIZE = 100;

const OTHER_ACCOUNT_NAME = sql<string | null>`(
  select accounts.name from accountMoves as other join accounts on accounts.id = other.accountId
  where other.transferId = move.transferId and other.id <> move.id)`;

interface MovementRow extends AccountMoveRow {
  note: string | null;
  categoryId: string | null;
  otherAccountName: string | null;
}

function listMovementRows(
  database: Database,
  accountId: string,
  cursor: Movement | null,
): Promise<MovementRow[]> {
  const query = database
    .selectFrom('accountMoves as move')
    .leftJoin('entries', 'entries.id', 'move.entryId')
    .selectAll('move')
    .select([
      'entries.note',
      'entries.categoryId',
      OTHER_ACCOUNT_NAME.as('otherAccountName'),
    ])
    .where('move.accountId', '=', accountId)
    .orderBy('move.date', 'desc')
    .orderBy('move.createdAt', 'desc')
    .orderBy('move.id', 'desc')
    .limit(MOVEMENT_PAGE_SIZE);
  if (!cursor) return query.execute();
  return query
    .where(
      sql<boolean>`(move.date, move.createdAt, move.id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`,
    )
    .execute();
}

function getOrigin(
  {entryId, categoryId, transferId, otherAccountName}: MovementRow,
  categoriesById: Map<string, CategoryRow>,
): MovementOrigin {
  const category = categoryId && categoriesById.get(categoryId);
  if (entryId && category) return {type: 'entry', entryId, category};
  if (transferId && otherAccountName)
    return {type: 'transfer', transferId, otherAccountName};
  return {type: 'adjustment'};
}

/** One page, newest first. `cursor` is the last movement of the previous page, or null. */
export async function listMovements(
  database: Database,
  accountId: string,
  cursor: Movement | null,
): Promise<Movement[]> {
  const categoriesById = indexById(
    await database.selectFrom('categories').selectAll().execute(),
  );
  let runningBalance = cursor
    ? cursor.runningBalance - cursor.amount
    : await getAccountBalance(database, accountId);

  const movements: Movement[] = [];
  for (const row of await listMovementRows(database, accountId, cursor)) {
    movements.push({
      id: row.id,
      date: row.date,
      createdAt: row.createdAt,
      amount: row.amount,
      runningBalance,
      memo: row.note ?? row.memo,
      origin: getOrigin(row, categoriesById),
    });
    runningBalance -= row.amount;
  }
  return movements;
}
