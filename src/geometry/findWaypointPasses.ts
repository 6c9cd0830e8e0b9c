import type { RoutePath } from '../types/geometry';
import type { Waypoint } from '../types/route';
import { yieldIfDue } from '../utils/scheduler';
import { findPasses, type Pass } from './findPasses';

/** A waypoint this close to the line is along the route. */
const PASS_RADIUS_M = 100;

export interface WaypointPass extends Pass {
  waypoint: Waypoint;
}

/** Returns each time that the path passes a waypoint, in route order. */
export async function findWaypointPasses(
  path: RoutePath,
  waypoints: Waypoint[],
): Promise<WaypointPass[]> {
  const passes: WaypointPass[] = [];
  for (const waypoint of waypoints) {
    for (const pass of findPasses(path, waypoint, PASS_RADIUS_M)) {
      passes.push({ ...pass, waypoint });
    }
    await yieldIfDue();
  }
  return passes.sort((first, second) => first.distanceM - second.distanceM);
}
