import type {IsoDate} from '@/utils/dates';

export interface EntryTotals {
  /** Expenses minus refunds. It can be negative. */
  spending: number;
  /** Includes business income. */
  income: number;
}

export interface DayTotals extends EntryTotals {
  date: IsoDate;
}

export interface FilterTotals extends EntryTotals {
  entryCount: number;
}
