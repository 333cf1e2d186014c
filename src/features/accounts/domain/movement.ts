import type {CategoryRow} from '@/database/tables';
import type {IsoDate} from '@/utils/dates';

export type MovementOrigin =
  | {type: 'entry'; entryId: string; category: CategoryRow}
  | {type: 'transfer'; transferId: string; otherAccountName: string}
  | {type: 'adjustment'};

/** An account move as the account's history shows it. */
export interface Movement {
  id: string;
  date: IsoDate;
  createdAt: string;
  amount: number;
  /** The account's balance after this move. */
  runningBalance: number;
  /** The entry's note, or the move's own memo. */
  memo: string;
  origin: MovementOrigin;
}

/** Only a refund raises an account from an expense category. */
export function isRefund({origin, amount}: Movement): boolean {
  return (
    origin.type === 'entry' && origin.category.kind === 'expense' && amount > 0
  );
}
