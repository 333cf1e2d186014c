import type {InsertObject} from 'kysely';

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
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await database
      .insertInto(table)
      .values(rows.slice(offset, offset + ROWS_PER_STATEMENT))
      .execute();
  }
}
