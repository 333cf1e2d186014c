import type {TFunction} from 'i18next';

import type {Database} from '@/database/database';
import {listCategories} from '@/features/categories/data/categoryRepository';
import {selectFilteredEntries} from '@/features/ledger/data/entryFilterQuery';
import {getEntryOptions} from '@/features/ledger/data/entryOptionsRepository';
import {
  findMatchingCategoryIds,
  type EntryFilter,
} from '@/features/ledger/domain/entryFilter';
import {formatCsv} from '@/utils/csv';
import type {ProgressListener} from '@/utils/progress';

import {buildExportRows} from '../domain/exportRows';
import type {EntrySummary} from '../domain/importPlan';
import {SUMMARY_COLUMNS} from './summaryColumns';

type ExportStep = 'readEntries' | 'writeFile';

/** Null when no entry matches `filter`. */
export async function getExportSummary(
  database: Database,
  filter: EntryFilter,
  t: TFunction,
): Promise<EntrySummary | null> {
  const categoryIds = findMatchingCategoryIds(
    await listCategories(database),
    filter.searchText,
    t,
  );
  const summary = await selectFilteredEntries(database, filter, categoryIds)
    .select(SUMMARY_COLUMNS)
    .executeTakeFirstOrThrow();
  return summary.entryCount > 0 ? summary : null;
}

/** The CSV text of the entries that match `filter`, oldest first. */
export async function exportLedgerCsv(
  database: Database,
  filter: EntryFilter,
  t: TFunction,
  onProgress?: ProgressListener<ExportStep>,
): Promise<string> {
  await onProgress?.('readEntries', 0);
  const options = await getEntryOptions(database);
  const categoryIds = findMatchingCategoryIds(
    options.categories,
    filter.searchText,
    t,
  );
  const entries = await selectFilteredEntries(database, filter, categoryIds)
    .select([
      'date',
      'kind',
      'amount',
      'categoryId',
      'paymentMethodId',
      'accountId',
      'purpose',
      'note',
    ])
    .orderBy('date')
    .orderBy('createdAt')
    .execute();

  await onProgress?.('writeFile', 0);
  return formatCsv(buildExportRows(entries, options, t));
}
