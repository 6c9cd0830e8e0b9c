import type { SegmentDraft, Waypoint } from '../types/route';
import { yieldIfDue } from '../utils/scheduler';
import { buildPathOfAllSegments } from './buildRoutePath';
import { findPasses } from './findPasses';

const MAX_OFFSET_M = 500;

/**
 * Returns the waypoints that belong to a segment group: those within 500 m of its lines. A hut
 * where one group ends and the next starts belongs to both.
 */
export async function selectNearbyWaypoints(
  segments: SegmentDraft[],
  waypoints: Waypoint[],
): Promise<Waypoint[]> {
  const path = await buildPathOfAllSegments(segments);
  const nearbyWaypoints: Waypoint[] = [];
  for (const waypoint of waypoints) {
    if (findPasses(path, waypoint, MAX_OFFSET_M).length > 0) {
      nearbyWaypoints.push(waypoint);
    }
    await yieldIfDue();
  }
  return nearbyWaypoints;
}
