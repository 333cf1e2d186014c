import {sql, type Kysely} from 'kysely';

import {insertDefaultRecords} from './defaultRecords';
import type {Migration} from './migrations';
import type {Tables} from './tables';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `user_version must be at most ${supportedVersion}, found ${storedVersion}`,
    );
  }
}

async function getSchemaVersion(database: Kysely<Tables>): Promise<number> {
  const {rows} = await sql<{user_version: number}>`PRAGMA user_version`.execute(
    database,
  );
  return rows[0]?.user_version ?? 0;
}

/** Applies the pending migrations, and a new database's default records, in one transaction. */
export async function migrateDatabase(
  database: Kysely<Tables>,
  migrations: readonly Migration[],
): Promise<void> {
  const storedVersion = await getSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  await database.transaction().execute(async transaction => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    if (storedVersion === 0) await insertDefaultRecords(transaction);
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(
      transaction,
    );
  });
}
