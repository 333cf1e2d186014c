import type {Category} from '@/features/categories/domain/category';
import type {PaymentMethod} from '@/features/accounts/domain/paymentMethod';
import {groupBy} from '@/utils/collections';

import type {Entry} from './entry';
import type {DayTotals} from './entryTotals';

/** The sort key of the last entry of a page. */
export type EntryCursor = Pick<Entry, 'date' | 'createdAt' | 'id'>;

/** An entry with the fields of related records that its row shows. */
export interface ListedEntry
  extends
    EntryCursor,
    Pick<
      Entry,
      'kind' | 'amount' | 'purpose' | 'note' | 'receiptId' | 'fixedMonth'
    > {
  categoryName: Category['name'];
  categoryDefaultKey: Category['defaultKey'];
  icon: Category['icon'];
  color: Category['color'];
  paymentMethodName: PaymentMethod['name'];
  paymentMethodDefaultKey: PaymentMethod['defaultKey'];
  storeName: string | null;
}

export interface EntryPage {
  entries: ListedEntry[];
  /** Whole-day totals, including the day's matching entries on other pages. */
  dayTotals: DayTotals[];
  nextCursor: EntryCursor | null;
}

export type EntryListItem =
  | {type: 'day'; key: string; totals: DayTotals}
  | {
      type: 'entry';
      key: string;
      entry: ListedEntry;
      isFirst: boolean;
      isLast: boolean;
    };

function buildDayItems(
  totals: DayTotals,
  entries: ListedEntry[],
): EntryListItem[] {
  const entryItems = entries.map((entry, index): EntryListItem => ({
    type: 'entry',
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{type: 'day', key: totals.date, totals}, ...entryItems];
}

/** One header for each day, followed by its entries, even when the day spans pages. */
export function buildEntryListItems(
  pages: readonly EntryPage[],
): EntryListItem[] {
  const entriesByDate = groupBy(
    pages.flatMap(page => page.entries),
    entry => entry.date,
  );
  const totalsByDate = new Map(
    pages.flatMap(page => page.dayTotals).map(totals => [totals.date, totals]),
  );
  return [...entriesByDate].flatMap(([date, entries]) => {
    const totals = totalsByDate.get(date);
    return totals ? buildDayItems(totals, entries) : [];
  });
}
