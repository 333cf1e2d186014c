import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {
  deletePaymentMethod,
  listPaymentMethods,
} from '@/features/accounts/data/paymentMethodRepository';
import {
  deleteCategory,
  listCategories,
} from '@/features/categories/data/categoryRepository';
import {deleteImportedEntries} from '@/features/ledger/data/entryRepository';
import {groupBy} from '@/utils/collections';

import type {ImportBatch} from '../domain/importPlan';
import {SUMMARY_COLUMNS} from './summaryColumns';

interface ImportableRecord {
  id: string;
  importBatchId: string | null;
}

/** The imports that still have entries, newest first. */
export function listImportBatches(database: Database): Promise<ImportBatch[]> {
  return database
    .selectFrom('entries')
    .select([
      sql<string>`importBatchId`.as('id'),
      sql<string>`min(createdAt)`.as('importedAt'),
      ...SUMMARY_COLUMNS,
    ])
    .where('importBatchId', 'is not', null)
    .groupBy('importBatchId')
    .orderBy('importedAt', 'desc')
    .execute();
}

/** The ids of the categories and payment methods that the batch's entries use. */
async function listBatchRecordIds(
  database: Database,
  importBatchId: string,
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('entries')
    .select(['categoryId', 'paymentMethodId'])
    .distinct()
    .where('importBatchId', '=', importBatchId)
    .execute();
  return new Set(rows.flatMap(row => [row.categoryId, row.paymentMethodId]));
}

/** The ids of the categories and payment methods that any row uses. */
async function listUsedRecordIds(database: Database): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const table of ['entries', 'presets', 'fixedRules'] as const) {
    const rows = await database
      .selectFrom(table)
      .select(['categoryId', 'paymentMethodId'])
      .distinct()
      .execute();
    for (const row of rows) ids.add(row.categoryId).add(row.paymentMethodId);
  }
  for (const table of ['budgets', 'businessShares'] as const) {
    const rows = await database
      .selectFrom(table)
      .select('categoryId')
      .execute();
    for (const row of rows) ids.add(row.categoryId);
  }
  return ids;
}

/** Keeps one of `records` in any case, because the entry form needs one. */
function selectIdsToDelete(
  records: ImportableRecord[],
  isObsolete: (record: ImportableRecord) => boolean,
): string[] {
  return records
    .filter(isObsolete)
    .slice(0, records.length - 1)
    .map(({id}) => id);
}

/** Deletes the batch's entries, and the imported categories and payment methods that this leaves unused. */
export async function undoImport(
  database: Database,
  importBatchId: string,
): Promise<void> {
  const batchRecordIds = await listBatchRecordIds(database, importBatchId);
  await deleteImportedEntries(database, importBatchId);
  const usedRecordIds = await listUsedRecordIds(database);

  function isObsolete(record: ImportableRecord): boolean {
    if (record.importBatchId === null || usedRecordIds.has(record.id))
      return false;
    return (
      record.importBatchId === importBatchId || batchRecordIds.has(record.id)
    );
  }

  const categoriesByKind = groupBy(
    await listCategories(database),
    ({kind}) => kind,
  );
  for (const categories of categoriesByKind.values()) {
    for (const id of selectIdsToDelete(categories, isObsolete)) {
      await deleteCategory(database, id, null);
    }
  }
  for (const id of selectIdsToDelete(
    await listPaymentMethods(database),
    isObsolete,
  )) {
    await deletePaymentMethod(database, id, null);
  }
}
