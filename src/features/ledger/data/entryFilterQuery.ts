import {sql, type Expression, type SelectQueryBuilder} from 'kysely';

import type {Database} from '@/database/database';
import type {Tables} from '@/database/tables';
import {normalizeText} from '@/utils/normalizeText';

import type {EntryFilter} from '../domain/entryFilter';

export type EntryQuery = SelectQueryBuilder<Tables, 'entries', object>;

/** Matches the space in `market eggs`. */
const WHITESPACE_PATTERN = /\s+/;

/** Bounds the statement's size when a long text is pasted into the search field. */
const MAX_SEARCH_WORD_COUNT = 10;

const KIND_CONDITIONS = {
  expense: sql<boolean>`entries.kind in ('expense', 'refund')`,
  income: sql<boolean>`entries.kind in ('income', 'businessIncome')`,
  fixed: sql<boolean>`entries.fixedMonth is not null`,
};

const PURPOSE_CONDITIONS = {
  living: sql<boolean>`(entries.purpose = 'living' or entries.kind = 'income')`,
  business: sql<boolean>`(entries.purpose = 'business' or entries.kind = 'businessIncome')`,
};

/** `instr` has no wildcards, so `%` and `_` in `word` are literals. */
function containsWord(word: string): Expression<boolean> {
  const receiptContainsWord = sql`(entries.receiptId is not null and (select instr(receipts.searchText, ${word}) from receipts where receipts.id = entries.receiptId))`;
  return sql<boolean>`(instr(entries.searchText, ${word}) or ${receiptContainsWord})`;
}

function applySearch(
  query: EntryQuery,
  searchText: string,
  matchingCategoryIds: readonly string[],
): EntryQuery {
  const normalizedText = normalizeText(searchText);
  if (normalizedText === '') return query;
  const words = normalizedText.split(WHITESPACE_PATTERN, MAX_SEARCH_WORD_COUNT);
  return query.where(builder =>
    builder.or([
      builder('entries.categoryId', 'in', matchingCategoryIds),
      builder.and(words.map(containsWord)),
    ]),
  );
}

/**
 * The entries that match `filter`, with no selection or order. `matchingCategoryIds` are the
 * categories whose names contain `filter.searchText`.
 */
export function selectFilteredEntries(
  database: Database,
  filter: EntryFilter,
  matchingCategoryIds: readonly string[],
): EntryQuery {
  const {startDate, endDate, categoryId, paymentMethodId, accountId} = filter;
  let query: EntryQuery = database.selectFrom('entries');
  if (startDate) query = query.where('entries.date', '>=', startDate);
  if (endDate) query = query.where('entries.date', '<=', endDate);
  if (categoryId) query = query.where('entries.categoryId', '=', categoryId);
  if (paymentMethodId) {
    query = query.where('entries.paymentMethodId', '=', paymentMethodId);
  }
  if (accountId) query = query.where('entries.accountId', '=', accountId);
  if (filter.kind) query = query.where(KIND_CONDITIONS[filter.kind]);
  if (filter.purpose) query = query.where(PURPOSE_CONDITIONS[filter.purpose]);
  return applySearch(query, filter.searchText ?? '', matchingCategoryIds);
}
