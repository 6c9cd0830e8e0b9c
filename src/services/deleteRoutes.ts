import { deleteRoute } from '../database/routeRepository';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { Route } from '../types/route';
import { commitWithFileMoves, type FileMove } from './storage/commitWithFileMoves';
import { getOriginalPath, withTemporaryPath } from './storage/paths';

/** Deletes all the routes with their originals, or none. An absent original is no obstacle. */
export function deleteRoutes(adapters: StorageAdapters, routes: Route[]): Promise<void> {
  const { fileSystem } = adapters;
  return withTemporaryPath(fileSystem, async directory => {
    await fileSystem.makeDirectory(directory);
    const moves: FileMove[] = [];
    for (const route of routes) {
      const source = getOriginalPath(fileSystem, route);
      if (await fileSystem.exists(source)) {
        moves.push({ source, destination: `${directory}/${route.id}` });
      }
    }
    await commitWithFileMoves(adapters, moves, async transaction => {
      for (const route of routes) {
        await deleteRoute(transaction, route.id);
      }
    });
  });
}
