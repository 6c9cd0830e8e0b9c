import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { Route, RouteDetail } from '../types/route';
import { createRoute, type RouteDraft } from './createRoute';
import { getOriginalPath, withTemporaryPath } from './storage/paths';

/** Stores a copy of the route with its own copy of the original, or stores nothing. */
export function duplicateRoute(
  adapters: StorageAdapters,
  { route, segments, waypoints }: RouteDetail,
  name: string,
): Promise<Route> {
  const { fileSystem } = adapters;
  const draft: RouteDraft = {
    name,
    sourceFormat: route.sourceFormat,
    activityHint: route.activityHint,
    bounds: route.bounds,
    plannedStartAt: route.plannedStartAt,
    isOneGroupPerDay: route.isOneGroupPerDay,
    // The copy differs from the original as its source does, so it can be restored likewise.
    editVersion: route.editVersion,
    segments,
    waypoints,
  };
  return withTemporaryPath(fileSystem, async path => {
    await fileSystem.copyFile(getOriginalPath(fileSystem, route), path);
    const original = { path, name: route.originalFileName, sha256: route.originalSha256 };
    return createRoute(adapters, draft, original);
  });
}
