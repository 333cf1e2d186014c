import type {
  CompiledQuery,
  DatabaseConnection,
  Driver,
  QueryResult,
} from 'kysely';

import type {SqlConnection, SqlValue} from '@/services/sql';

import {isNoTransactionError} from './sqliteErrors';

/**
 * A Kysely driver over one SQL connection. Callers acquire it in FIFO order, so a query on the
 * outer database deadlocks inside a transaction: pass the transaction down instead.
 */
export class ConnectionDriver implements Driver, DatabaseConnection {
  private lastRelease: Promise<void> = Promise.resolve();
  private releaseMutex: (() => void) | undefined;

  constructor(private readonly connection: SqlConnection) {}

  async init(): Promise<void> {}

  acquireConnection(): Promise<DatabaseConnection> {
    const previousRelease = this.lastRelease;
    let release: () => void;
    this.lastRelease = new Promise(resolve => {
      release = resolve;
    });
    return previousRelease.then(() => {
      this.releaseMutex = release;
      return this;
    });
  }

  async releaseConnection(): Promise<void> {
    this.releaseMutex?.();
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const {rows, rowsAffected} = await this.connection.execute(
      query.sql,
      query.parameters as SqlValue[],
    );
    return {rows: rows as Row[], numAffectedRows: BigInt(rowsAffected)};
  }

  streamQuery(): never {
    throw new Error('streamQuery is not supported by SqlConnection');
  }

  async beginTransaction(): Promise<void> {
    await this.connection.execute('BEGIN IMMEDIATE', []);
  }

  async commitTransaction(): Promise<void> {
    await this.connection.execute('COMMIT', []);
  }

  async rollbackTransaction(): Promise<void> {
    try {
      await this.connection.execute('ROLLBACK', []);
    } catch (error) {
      // SQLite rolls back by itself on a full disk or an I/O error. Throwing would hide that cause.
      if (!isNoTransactionError(error)) throw error;
    }
  }

  destroy(): Promise<void> {
    return this.connection.close();
  }
}
