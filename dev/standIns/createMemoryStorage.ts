import initSqlJs from 'sql.js';
import { initializeStorage } from '../../src/services/storage/initializeStorage';
import { InMemoryFileSystem } from './InMemoryFileSystem';
import { SqlJsDatabase } from './SqlJsDatabase';

export interface MemoryStorage {
  database: SqlJsDatabase;
  fileSystem: InMemoryFileSystem;
}

/** Returns empty, migrated storage for tests, scripts and benchmarks in Node. */
export async function createMemoryStorage(): Promise<MemoryStorage> {
  const sqlJs = await initSqlJs();
  const storage = {
    database: new SqlJsDatabase(new sqlJs.Database()),
    fileSystem: new InMemoryFileSystem(),
  };
  await initializeStorage(storage);
  return storage;
}
