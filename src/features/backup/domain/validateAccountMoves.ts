import {getSignedAmount} from '@/features/ledger/domain/entry';
import {groupBy} from '@/utils/collections';

import type {BackupRecord, BackupRecords} from './backup';
import {BackupError} from './backupError';

type AccountMove = BackupRecord<'accountMoves'>;

function isMoveConsistent(
  entry: BackupRecord<'entries'>,
  move: AccountMove | undefined,
): boolean {
  if (!move) return entry.accountId === null;
  return (
    move.accountId === entry.accountId &&
    move.date === entry.date &&
    move.amount === getSignedAmount(entry)
  );
}

/** An entry with an account has one matching move, and any other entry has none. */
export function validateEntryMoves({
  entries,
  accountMoves,
}: BackupRecords): void {
  const movesByEntryId = new Map(
    accountMoves.map(move => [move.entryId, move]),
  );
  const index = entries.findIndex(
    entry => !isMoveConsistent(entry, movesByEntryId.get(entry.id)),
  );
  if (index !== -1)
    throw new BackupError('entryMoveMismatch', `entries[${index}]`);
}

function isTransferBalanced(moves: AccountMove[]): boolean {
  const [firstMove, secondMove, extraMove] = moves;
  if (!firstMove || !secondMove || extraMove) return false;
  return (
    firstMove.accountId !== secondMove.accountId &&
    firstMove.date === secondMove.date &&
    firstMove.amount === -secondMove.amount
  );
}

/** A transfer is two opposite moves on one date in different accounts. */
export function validateTransfers({accountMoves}: BackupRecords): void {
  const movesByTransferId = groupBy(accountMoves, move => move.transferId);
  for (const [transferId, moves] of movesByTransferId) {
    if (transferId === null || isTransferBalanced(moves)) continue;
    const index = accountMoves.findIndex(
      move => move.transferId === transferId,
    );
    throw new BackupError('transferMismatch', `accountMoves[${index}]`);
  }
}
