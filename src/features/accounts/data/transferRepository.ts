import type {Database} from '@/database/database';
import {createId, createTimestamp} from '@/database/values';

import type {Transfer, TransferInput} from '../domain/transfer';
import {createAccountMoves} from './accountMoveRepository';

/** Writes both moves of `transfer`. It also undoes `deleteTransfer`. */
export function insertTransfer(
  database: Database,
  transfer: Transfer,
): Promise<void> {
  const {id, amount, date, memo, createdAt} = transfer;
  const move = {transferId: id, entryId: null, date, memo, createdAt};
  return createAccountMoves(database, [
    {...move, accountId: transfer.sourceAccountId, amount: -amount},
    {...move, accountId: transfer.targetAccountId, amount},
  ]);
}

export async function createTransfer(
  database: Database,
  input: TransferInput,
): Promise<Transfer> {
  const transfer = {...input, id: createId(), createdAt: createTimestamp()};
  await insertTransfer(database, transfer);
  return transfer;
}

export function getTransfer(
  database: Database,
  transferId: string,
): Promise<Transfer> {
  return database
    .selectFrom('accountMoves as source')
    .innerJoin(
      'accountMoves as target',
      'target.transferId',
      'source.transferId',
    )
    .select(({val}) => [
      val(transferId).as('id'),
      'source.accountId as sourceAccountId',
      'target.accountId as targetAccountId',
      'target.amount',
      'target.date',
      'target.memo',
      'target.createdAt',
    ])
    .where('source.transferId', '=', transferId)
    .where('source.amount', '<', 0)
    .where('target.amount', '>', 0)
    .executeTakeFirstOrThrow();
}

/** Returns the deleted transfer. */
export async function deleteTransfer(
  database: Database,
  transferId: string,
): Promise<Transfer> {
  const transfer = await getTransfer(database, transferId);
  await database
    .deleteFrom('accountMoves')
    .where('transferId', '=', transferId)
    .execute();
  return transfer;
}

export async function updateTransfer(
  database: Database,
  transferId: string,
  input: TransferInput,
): Promise<void> {
  const transfer = await deleteTransfer(database, transferId);
  await insertTransfer(database, {...transfer, ...input});
}
