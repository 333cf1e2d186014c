import type {Database} from '@/database/database';
import {
  INCOME_SUM,
  isEntryInRange,
  SPENDING_SUM,
} from '@/database/entryExpressions';
import type {DateRange} from '@/utils/dates';

import type {EntryFilter} from '../domain/entryFilter';
import type {DayTotals, EntryTotals, FilterTotals} from '../domain/entryTotals';
import {selectFilteredEntries, type EntryQuery} from './entryFilterQuery';

const TOTAL_COLUMNS = [SPENDING_SUM.as('spending'), INCOME_SUM.as('income')];

export function getEntryTotals(
  database: Database,
  range: DateRange,
): Promise<EntryTotals> {
  return database
    .selectFrom('entries')
    .select(TOTAL_COLUMNS)
    .where(isEntryInRange(range))
    .executeTakeFirstOrThrow();
}

/** In date order. Days without an entry are omitted. */
export function sumEntriesByDay(query: EntryQuery): Promise<DayTotals[]> {
  return query
    .select('date')
    .select(TOTAL_COLUMNS)
    .groupBy('date')
    .orderBy('date')
    .execute();
}

export function listDayTotals(
  database: Database,
  range: DateRange,
): Promise<DayTotals[]> {
  return sumEntriesByDay(
    database.selectFrom('entries').where(isEntryInRange(range)),
  );
}

export function getFilterTotals(
  database: Database,
  filter: EntryFilter,
  matchingCategoryIds: readonly string[],
): Promise<FilterTotals> {
  return selectFilteredEntries(database, filter, matchingCategoryIds)
    .select(TOTAL_COLUMNS)
    .select(({fn}) => fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
}
