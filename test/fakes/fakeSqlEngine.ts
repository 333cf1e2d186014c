import initSqlJs, {type Database} from 'sql.js';

import type {
  SqlConnection,
  SqlEngine,
  SqlResult,
  SqlValue,
} from '@/services/sql';

import {createSqlJsConnection} from './sqlJsConnection';

export interface FakeSqlEngine extends SqlEngine {
  /** While set, `openConnection` rejects with it. */
  openError: Error | null;
  /** Rejects the next statement that matches `pattern`, without running it. */
  failNextStatement(pattern: RegExp): void;
}

/**
 * Real in-memory SQLite. Each `openConnection` is a relaunch: it keeps the committed data,
 * resets the pragmas and closes the previous connection.
 */
export function createFakeSqlEngine(): FakeSqlEngine {
  let openDatabase: Database | null = null;
  let fileBytes: Uint8Array | null = null;
  let failurePattern: RegExp | null = null;

  function closeDatabase(): void {
    if (!openDatabase) return;
    fileBytes = openDatabase.export();
    openDatabase.close();
    openDatabase = null;
  }

  function createConnection(database: Database): SqlConnection {
    const connection = createSqlJsConnection(database);
    return {
      async execute(
        sql: string,
        parameters: readonly SqlValue[],
      ): Promise<SqlResult> {
        if (database !== openDatabase) {
          throw new Error(`The connection is closed, received sql: ${sql}`);
        }
        if (failurePattern?.test(sql)) {
          failurePattern = null;
          throw new Error(`Injected failure of sql: ${sql}`);
        }
        return connection.execute(sql, parameters);
      },

      async close(): Promise<void> {
        if (database === openDatabase) closeDatabase();
      },
    };
  }

  const engine: FakeSqlEngine = {
    openError: null,

    failNextStatement(pattern: RegExp): void {
      failurePattern = pattern;
    },

    async openConnection(): Promise<SqlConnection> {
      if (engine.openError) throw engine.openError;
      const sqlJs = await initSqlJs();
      closeDatabase();
      openDatabase = new sqlJs.Database(fileBytes);
      return createConnection(openDatabase);
    },
  };
  return engine;
}
