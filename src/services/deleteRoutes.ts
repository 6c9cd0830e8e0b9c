import { deleteRoute } from '../database/routeRepository';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { Route } from '../types/route';
import { commitWithFileMoves, type FileMove } from './storage/commitWithFileMoves';
import { getOriginalPath, removeTemporaryPath } from './storage/paths';
import { getTrashDirectory, getTrashPath } from './storage/trash';

/** Deletes all the routes with their originals, or none. An absent original is no obstacle. */
export async function deleteRoutes(adapters: StorageAdapters, routes: Route[]): Promise<void> {
  const { fileSystem } = adapters;
  const trashDirectory = getTrashDirectory(fileSystem);
  await fileSystem.makeDirectory(trashDirectory);
  const moves: FileMove[] = [];
  for (const route of routes) {
    const source = getOriginalPath(fileSystem, route);
    if (await fileSystem.exists(source)) {
      moves.push({ source, destination: getTrashPath(fileSystem, route) });
    }
  }
  await commitWithFileMoves(adapters, moves, async transaction => {
    for (const route of routes) {
      await deleteRoute(transaction, route.id);
    }
  });
  await removeTemporaryPath(fileSystem, trashDirectory);
}
