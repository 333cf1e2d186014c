import type {InsertObject} from 'kysely';

import type {Database} from '@/database/database';
import {insertRows} from '@/database/insertRows';
import type {Tables} from '@/database/tables';
import {sumBy} from '@/utils/collections';
import {splitIntoBatches} from '@/utils/splitIntoBatches';

import {
  TABLE_NAMES,
  type BackupRecord,
  type BackupRecords,
  type RecordCounts,
  type TableName,
} from '../domain/backup';
import {ROW_CONVERTERS} from './rowConverters';

const RECORDS_PER_BATCH = 2_000;

export async function countStoredRecords(
  database: Database,
): Promise<RecordCounts> {
  const counts: [TableName, number][] = [];
  for (const table of TABLE_NAMES) {
    const {rowCount} = await database
      .selectFrom(table)
      .select(database.fn.countAll<number>().as('rowCount'))
      .executeTakeFirstOrThrow();
    counts.push([table, rowCount]);
  }
  return Object.fromEntries(counts) as RecordCounts;
}

/** Referencing tables are emptied first, so no foreign key check scans a table. */
export async function deleteAllRecords(database: Database): Promise<void> {
  for (const table of [...TABLE_NAMES].reverse()) {
    await database.deleteFrom(table).execute();
  }
}

function insertRecords<Table extends TableName>(
  database: Database,
  table: Table,
  records: BackupRecord<Table>[],
): Promise<void> {
  const rows = records.map(ROW_CONVERTERS[table]);
  return insertRows(database, table, rows as InsertObject<Tables, Table>[]);
}

/** `onProgress` receives the inserted part of `records`, from 0 to 1. */
export async function replaceAllRecords(
  database: Database,
  records: BackupRecords,
  onProgress: (ratio: number) => Promise<void> | void,
): Promise<void> {
  await deleteAllRecords(database);

  const totalCount = sumBy(TABLE_NAMES, table => records[table].length);
  let insertedCount = 0;
  for (const table of TABLE_NAMES) {
    for (const batch of splitIntoBatches<BackupRecord<TableName>>(
      records[table],
      RECORDS_PER_BATCH,
    )) {
      await insertRecords(database, table, batch);
      insertedCount += batch.length;
      await onProgress(insertedCount / totalCount);
    }
  }
}
