import type { Bounds } from '../types/geometry';
import type { Route, RouteContent } from '../types/route';
import { buildThumbnail } from './buildThumbnail';
import { computeBounds } from './computeBounds';
import { computeRouteStats } from './computeRouteStats';
import { countPoints } from './points';

type RouteSummary = Pick<Route, 'bounds' | 'stats' | 'pointCount' | 'waypointCount' | 'thumbnail'>;

/**
 * Computes the fields of a Route that derive from its content. A route without lines keeps
 * previousBounds when its last waypoint is deleted.
 */
export async function summarizeRoute(
  content: RouteContent,
  previousBounds?: Bounds,
): Promise<RouteSummary> {
  const { segments, waypoints } = content;
  const lines = segments.map(segment => segment.points);
  const isEmpty = lines.length === 0 && waypoints.length === 0;
  const bounds = isEmpty && previousBounds ? previousBounds : await computeBounds(lines, waypoints);
  return {
    bounds,
    stats: await computeRouteStats(segments),
    pointCount: countPoints(segments),
    waypointCount: waypoints.length,
    thumbnail: buildThumbnail(content, bounds),
  };
}
