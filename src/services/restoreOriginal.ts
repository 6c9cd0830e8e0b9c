import { parseRouteFile, type FallbackNames } from '../formats/parseRouteFile';
import type { FileSystem } from '../platform/FileSystem';
import type { Route } from '../types/route';
import { assignWaypointIds } from './assignWaypointIds';
import type { RouteChanges } from './editRoute';
import { getOriginalPath } from './storage/paths';
import { readBinaryFile } from './storage/readBinaryFile';

/** Parses the route's stored file and returns the changes with which editRoute restores it. */
export async function restoreOriginal(
  fileSystem: FileSystem,
  route: Route,
  fallbackNames: FallbackNames,
): Promise<RouteChanges> {
  const content = await readBinaryFile(fileSystem, getOriginalPath(fileSystem, route));
  const { name, segments, waypoints } = await parseRouteFile(content, {
    fileName: route.originalFileName,
    fallbackNames,
  });
  return { name, segments, waypoints: assignWaypointIds(waypoints) };
}
