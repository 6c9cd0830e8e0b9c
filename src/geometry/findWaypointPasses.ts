import type { RoutePath } from '../types/geometry';
import type { Waypoint } from '../types/route';
import { forEachChunk } from '../utils/scheduler';
import { findPasses, type Pass } from './findPasses';

/** A waypoint this close to the line is along the route. */
const PASS_RADIUS_M = 100;
const WAYPOINTS_PER_CHUNK = 10;

export interface WaypointPass extends Pass {
  waypoint: Waypoint;
}

/** Returns each time that the path passes a waypoint, in route order. */
export async function findWaypointPasses(
  path: RoutePath,
  waypoints: Waypoint[],
): Promise<WaypointPass[]> {
  const passes: WaypointPass[] = [];
  await forEachChunk(
    waypoints.length,
    (start, end) => {
      for (const waypoint of waypoints.slice(start, end)) {
        for (const pass of findPasses(path, waypoint, PASS_RADIUS_M)) {
          passes.push({ ...pass, waypoint });
        }
      }
    },
    WAYPOINTS_PER_CHUNK,
  );
  return passes.sort((first, second) => first.distanceM - second.distanceM);
}
