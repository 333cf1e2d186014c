import initSqlJs from 'sql.js';

import type {
  SqlConnection,
  SqlEngine,
  SqlResult,
  SqlValue,
} from '@/services/sql';
import {createSqlJsConnection} from '@test/fakes/sqlJsConnection';

import {openDatabaseFile} from './databaseFile';

/** Matches `BEGIN IMMEDIATE`. */
const TRANSACTION_START_PATTERN = /^\s*begin\b/i;
/** Matches `COMMIT`. A rollback to a savepoint does not end the transaction. */
const TRANSACTION_END_PATTERN = /^\s*(commit|rollback(?!\s+to))\b/i;
/** Matches `delete from "entries"`. */
const WRITE_PATTERN =
  /\b(insert|update|delete|create|alter|drop|vacuum|analyze)\b|user_version\s*=/i;
/** Matches `PRAGMA foreign_keys = ON`. The user version is stored in the file instead. */
const CONNECTION_PRAGMA_PATTERN = /^\s*pragma\s+(?!user_version)\w+\s*=/i;

/** sql.js saved to IndexedDB. A write or its COMMIT resolves once it would survive a reload. */
export const sqlEngine: SqlEngine = {openConnection};

async function openConnection(): Promise<SqlConnection> {
  const [sqlJs, file] = await Promise.all([
    initSqlJs({locateFile: (name: string): string => `/vendor/${name}`}),
    openDatabaseFile(),
  ]);
  const database = new sqlJs.Database(file.initialBytes);
  const connection = createSqlJsConnection(database);
  const pragmas: string[] = [];
  let isInTransaction = false;
  let hasUnsavedWrites = false;

  async function saveDatabase(): Promise<void> {
    // `export` reopens the database, which ends any transaction and resets the pragmas.
    const bytes = database.export();
    for (const pragma of pragmas) database.run(pragma);
    hasUnsavedWrites = false;
    await file.saveBytes(bytes);
  }

  async function execute(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlResult> {
    if (TRANSACTION_END_PATTERN.test(sql)) isInTransaction = false;
    const result = await connection.execute(sql, parameters);
    if (TRANSACTION_START_PATTERN.test(sql)) isInTransaction = true;
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) pragmas.push(sql);
    if (WRITE_PATTERN.test(sql)) hasUnsavedWrites = true;
    if (hasUnsavedWrites && !isInTransaction) await saveDatabase();
    return result;
  }

  return {...connection, execute};
}
