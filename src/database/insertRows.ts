import type {InsertObject} from 'kysely';

import {splitIntoBatches} from '@/utils/splitIntoBatches';

import type {Database} from './database';
import type {Tables} from './tables';

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await database.insertInto(table).values(batch).execute();
  }
}
