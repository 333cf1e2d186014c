import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type {SqlConnection, SqlEngine} from '@/services/sql';

import {ConnectionDriver} from './ConnectionDriver';
import {migrateDatabase} from './migrateDatabase';
import {MIGRATIONS} from './migrations';
import type {Tables} from './tables';

/** The database or one of its transactions. */
export type Database = Kysely<Tables>;

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted rows, so that they cannot be recovered from the file.
  'PRAGMA secure_delete = ON',
  // 32 MB holds ten years of entries; the default is 2 MB.
  'PRAGMA cache_size = -32000',
];

function createDatabase(connection: SqlConnection): Database {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new ConnectionDriver(connection),
      createIntrospector: database => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

/** Opens and migrates the database. On failure the file is closed and left unchanged. */
export async function openDatabase(sqlEngine: SqlEngine): Promise<Database> {
  const connection = await sqlEngine.openConnection();
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma, []);
    }
    const database = createDatabase(connection);
    await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
