import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
  type Transaction,
} from 'react-native-nitro-sqlite';
import type { Database, SqlValue } from '../Database';
import { DATA_DIRECTORY_NAME } from './nativeFileSystem';

const DATABASE_FILE_NAME = 'crestline.sqlite';

async function executeStatement<Row>(
  target: NitroSQLiteConnection | Transaction,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const { rows } = await target.executeAsync(sql, parameters);
  return rows._array as Row[];
}

function openConnection(): NitroSQLiteConnection {
  try {
    // The native connection outlives a JavaScript reload, and open() throws while it exists.
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // close() throws in a new process, which has no connection.
  }
  return open({ name: DATABASE_FILE_NAME, location: DATA_DIRECTORY_NAME });
}

export function createNativeDatabase(): Database {
  let connection: NitroSQLiteConnection | null = null;

  function getConnection(): NitroSQLiteConnection {
    if (connection === null) {
      throw new Error(`Database "${DATABASE_FILE_NAME}" was used before open()`);
    }
    return connection;
  }

  return {
    async open() {
      connection ??= openConnection();
      // Before Android 13 SQLite finds no temporary directory, and a large statement would fail.
      await executeStatement(connection, 'PRAGMA temp_store = MEMORY');
    },
    execute: async (sql, parameters) => executeStatement(getConnection(), sql, parameters),
    transaction: async work =>
      getConnection().transaction(transaction =>
        work({ execute: (sql, parameters) => executeStatement(transaction, sql, parameters) }),
      ),
  };
}
