import {sql} from 'kysely';

import type {Database} from '@/database/database';

import type {EntryFilter} from '../domain/entryFilter';
import type {EntryCursor, EntryPage, ListedEntry} from '../domain/entryList';
import {selectFilteredEntries, type EntryQuery} from './entryFilterQuery';
import {sumEntriesByDay} from './entryTotalsRepository';

/** The first page only has to fill the screen. Larger ones then save queries while scrolling. */
const FIRST_PAGE_SIZE = 40;
const NEXT_PAGE_SIZE = 200;

function startAfterCursor(
  query: EntryQuery,
  {date, createdAt, id}: EntryCursor,
): EntryQuery {
  return query.where(
    sql<boolean>`(entries.date, entries.createdAt, entries.id) < (${date}, ${createdAt}, ${id})`,
  );
}

function listNewestEntries(
  query: EntryQuery,
  pageSize: number,
): Promise<ListedEntry[]> {
  return query
    .innerJoin('categories', 'categories.id', 'entries.categoryId')
    .innerJoin('paymentMethods', 'paymentMethods.id', 'entries.paymentMethodId')
    .leftJoin('receipts', 'receipts.id', 'entries.receiptId')
    .select([
      'entries.id',
      'entries.date',
      'entries.createdAt',
      'entries.kind',
      'entries.amount',
      'entries.purpose',
      'entries.note',
      'entries.receiptId',
      'entries.fixedMonth',
      'categories.name as categoryName',
      'categories.defaultKey as categoryDefaultKey',
      'categories.icon',
      'categories.color',
      'paymentMethods.name as paymentMethodName',
      'paymentMethods.defaultKey as paymentMethodDefaultKey',
      'receipts.storeName',
    ])
    .orderBy('entries.date', 'desc')
    .orderBy('entries.createdAt', 'desc')
    .orderBy('entries.id', 'desc')
    .limit(pageSize)
    .execute();
}

/** The matching entries after `cursor`, newest first. A null `cursor` gives the first page. */
export async function getEntryPage(
  database: Database,
  filter: EntryFilter,
  matchingCategoryIds: readonly string[],
  cursor: EntryCursor | null,
): Promise<EntryPage> {
  // SQLite seeks the index by one upper bound, so the end date must not be later than the cursor.
  const endDate = cursor?.date ?? filter.endDate;
  const query = selectFilteredEntries(
    database,
    {...filter, endDate},
    matchingCategoryIds,
  );
  const pageSize = cursor ? NEXT_PAGE_SIZE : FIRST_PAGE_SIZE;
  const entries = await listNewestEntries(
    cursor ? startAfterCursor(query, cursor) : query,
    pageSize,
  );
  if (entries.length === 0) return {entries, dayTotals: [], nextCursor: null};

  const dates = [...new Set(entries.map(entry => entry.date))];
  return {
    entries,
    dayTotals: await sumEntriesByDay(query.where('entries.date', 'in', dates)),
    nextCursor: entries[pageSize - 1] ?? null,
  };
}
