import { selectRoute, selectRoutes } from '../database/routeRepository';
import { selectSegments } from '../database/segmentRepository';
import { selectWaypoints } from '../database/waypointRepository';
import { buildRoutePath } from '../geometry/buildRoutePath';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { Route, RouteDetail } from '../types/route';

export function loadRoutes({ database }: StorageAdapters): Promise<Route[]> {
  return selectRoutes(database);
}

/** Returns null when no route has routeId. */
export async function loadRouteDetail(
  { database }: StorageAdapters,
  routeId: string,
): Promise<RouteDetail | null> {
  const { route, segments, waypoints } = await database.transaction(async transaction => ({
    route: await selectRoute(transaction, routeId),
    segments: await selectSegments(transaction, routeId),
    waypoints: await selectWaypoints(transaction, routeId),
  }));
  return route && { route, segments, waypoints, path: await buildRoutePath(segments) };
}
