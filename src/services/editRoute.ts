import { selectRoute, updateRoute } from '../database/routeRepository';
import { replaceSegments } from '../database/segmentRepository';
import { replaceWaypoints } from '../database/waypointRepository';
import { deleteWeatherSamples } from '../database/weatherRepository';
import { buildRoutePath } from '../geometry/buildRoutePath';
import { measureSegments } from '../geometry/measureSegments';
import { summarizeRoute } from '../geometry/summarizeRoute';
import type { SqlExecutor } from '../platform/Database';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { Route, RouteDetail, SegmentDraft, Waypoint } from '../types/route';

/** The parts of a route that an edit replaces. */
export interface RouteChanges {
  name?: string;
  segments?: SegmentDraft[];
  waypoints?: Waypoint[];
}

/**
 * Applies changes in one transaction and returns the new version. Rejects when `detail` is not
 * the stored version, so the same edit cannot apply twice.
 */
export async function editRoute(
  { database }: StorageAdapters,
  detail: RouteDetail,
  changes: RouteChanges,
): Promise<RouteDetail> {
  const { route } = detail;
  const segments = changes.segments ? await measureSegments(changes.segments) : detail.segments;
  const path = changes.segments ? await buildRoutePath(segments) : detail.path;
  const waypoints = changes.waypoints ?? detail.waypoints;
  const hasNewContent = Boolean(changes.segments ?? changes.waypoints);
  const fields: Partial<Route> = {
    name: changes.name ?? route.name,
    editVersion: route.editVersion + 1,
    updatedAt: new Date().toISOString(),
    ...(hasNewContent && (await summarizeRoute({ segments, waypoints }, route.bounds))),
  };
  // Weather is sampled along the path, or at the waypoints of a route that has no path.
  const hasNewSampleLocations = path !== detail.path || (hasNewContent && path.pointCount === 0);

  await database.transaction(async transaction => {
    await assertStoredVersion(transaction, route);
    await updateRoute(transaction, route.id, fields);
    if (changes.segments) {
      await replaceSegments(transaction, route.id, segments);
    }
    if (changes.waypoints) {
      await replaceWaypoints(transaction, route.id, waypoints);
    }
    if (hasNewSampleLocations) {
      await deleteWeatherSamples(transaction, route.id);
    }
  });
  return { route: { ...route, ...fields }, segments, waypoints, path };
}

/** Returns the changes that restore `detail` after `changes` have been applied to it. */
export function invertChanges(detail: RouteDetail, changes: RouteChanges): RouteChanges {
  return {
    name: detail.route.name,
    segments: changes.segments && detail.segments,
    waypoints: changes.waypoints && detail.waypoints,
  };
}

async function assertStoredVersion(executor: SqlExecutor, route: Route): Promise<void> {
  const storedVersion = (await selectRoute(executor, route.id))?.editVersion;
  if (storedVersion !== route.editVersion) {
    throw new Error(
      `editVersion (${route.editVersion}) of route ${route.id} is not the stored version (${storedVersion})`,
    );
  }
}
