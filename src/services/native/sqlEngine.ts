import {
  NitroSQLite,
  type NitroSQLiteConnection,
  open,
} from 'react-native-nitro-sqlite';

import type {SqlConnection, SqlEngine, SqlResult, SqlValue} from '../sql';
import {fileSystem, STORAGE_DIRECTORY, STORAGE_LOCATION} from './fileSystem';

const DATABASE_NAME = 'okatte.sqlite';

/** A native connection outlives a JavaScript reload, and the library cannot be asked about it. */
function closeOrphanedConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open.
  }
}

export function createSqlEngine(): SqlEngine {
  let currentDatabase: NitroSQLiteConnection | null = null;

  function closeCurrentDatabase(): void {
    currentDatabase?.close();
    currentDatabase = null;
  }

  async function openConnection(): Promise<SqlConnection> {
    // The library would create the directory without excluding it from cloud backup.
    await fileSystem.createDirectory(STORAGE_DIRECTORY);

    // A second `open` of one name throws, and Android mounts the app again in the same
    // JavaScript runtime when it recreates the activity.
    closeCurrentDatabase();
    closeOrphanedConnection();
    const database = open({name: DATABASE_NAME, location: STORAGE_LOCATION});
    currentDatabase = database;

    return {
      async execute(
        sql: string,
        parameters: readonly SqlValue[],
      ): Promise<SqlResult> {
        // The library finds a connection by name, so a closed one would reach its successor.
        if (database !== currentDatabase) {
          throw new Error(`The connection to ${DATABASE_NAME} is closed`);
        }
        const {rows, rowsAffected} = await database.executeAsync<
          Record<string, SqlValue>
        >(sql, [...parameters]);
        return {rows: rows._array, rowsAffected};
      },

      async close(): Promise<void> {
        if (database === currentDatabase) closeCurrentDatabase();
      },
    };
  }

  return {openConnection};
}
