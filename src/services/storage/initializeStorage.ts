import { migrateDatabase } from '../../database/migrateDatabase';
import { MIGRATIONS } from '../../database/migrations';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import { ORIGINALS_DIRECTORY, removeTemporaryPath } from './paths';

/** Runs at launch: opens and migrates the database and clears the previous run's temporary files. */
export async function initializeStorage({ database, fileSystem }: StorageAdapters): Promise<void> {
  await removeTemporaryPath(fileSystem, fileSystem.temporaryDirectory);
  // Backup exclusion applies to the named directory, so dataDirectory needs its own call.
  await fileSystem.makeDirectory(fileSystem.dataDirectory);
  await fileSystem.makeDirectory(`${fileSystem.dataDirectory}/${ORIGINALS_DIRECTORY}`);
  await database.open();
  await database.execute('PRAGMA foreign_keys = ON');
  // Returns the space of deleted routes to the system. It takes effect only before the first table.
  await database.execute('PRAGMA auto_vacuum = FULL');
  await migrateDatabase(database, MIGRATIONS);
}
