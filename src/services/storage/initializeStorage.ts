import { migrateDatabase } from '../../database/migrateDatabase';
import { MIGRATIONS } from '../../database/migrations';
import type { Database } from '../../platform/Database';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import { ORIGINALS_DIRECTORY, removeTemporaryPath } from './paths';
import { recoverTrash } from './trash';

/** Runs at launch: opens and migrates the database and cleans up after the previous process. */
export async function initializeStorage({ database, fileSystem }: StorageAdapters): Promise<void> {
  await removeTemporaryPath(fileSystem, fileSystem.temporaryDirectory);
  // Backup exclusion applies to the named directory, so dataDirectory needs its own call.
  await fileSystem.makeDirectory(fileSystem.dataDirectory);
  await fileSystem.makeDirectory(`${fileSystem.dataDirectory}/${ORIGINALS_DIRECTORY}`);
  await database.open();
  await database.execute('PRAGMA foreign_keys = ON');
  await enableAutoVacuum(database);
  await migrateDatabase(database, MIGRATIONS);
  // A failure must not lock the user out of the routes. The next launch tries again.
  await recoverTrash({ database, fileSystem }).catch(() => undefined);
}

/**
 * Returns the space of deleted routes to the system. The pragma takes effect only in an empty
 * database. In any other it still writes, which fails on a full disk.
 */
async function enableAutoVacuum(database: Database): Promise<void> {
  const [{ page_count: pageCount }] = await database.execute<{ page_count: number }>(
    'PRAGMA page_count',
  );
  if (pageCount === 0) {
    await database.execute('PRAGMA auto_vacuum = FULL');
  }
}
