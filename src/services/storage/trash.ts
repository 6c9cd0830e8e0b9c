import { selectRoutes } from '../../database/routeRepository';
import type { FileSystem } from '../../platform/FileSystem';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { Route } from '../../types/route';
import { getOriginalPath } from './paths';

/** Holds the originals of a deletion until its transaction has committed. */
export function getTrashDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/trash`;
}

export function getTrashPath(fileSystem: FileSystem, route: Route): string {
  return `${getTrashDirectory(fileSystem)}/${route.id}`;
}

/**
 * Handles a process that ended during a deletion: moves back the original of each route that is
 * still stored, and removes the other files.
 */
export async function recoverTrash({ database, fileSystem }: StorageAdapters): Promise<void> {
  const trashDirectory = getTrashDirectory(fileSystem);
  if (!(await fileSystem.exists(trashDirectory))) {
    return;
  }
  for (const route of await selectRoutes(database)) {
    const trashPath = getTrashPath(fileSystem, route);
    if (await fileSystem.exists(trashPath)) {
      await fileSystem.moveFile(trashPath, getOriginalPath(fileSystem, route));
    }
  }
  await fileSystem.remove(trashDirectory);
}
