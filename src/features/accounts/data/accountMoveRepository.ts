import type {Database} from '@/database/database';
import {insertRows} from '@/database/insertRows';
import type {AccountMoveRow} from '@/database/tables';
import {createId} from '@/database/values';

export type AccountMoveInput = Omit<AccountMoveRow, 'id'>;

export function createAccountMoves(
  database: Database,
  inputs: readonly AccountMoveInput[],
): Promise<void> {
  return insertRows(
    database,
    'accountMoves',
    inputs.map(input => ({...input, id: createId()})),
  );
}
