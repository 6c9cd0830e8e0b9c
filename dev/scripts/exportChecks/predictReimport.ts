import { computeRouteStats } from '../../../src/geometry/computeRouteStats';
import { measureSegments } from '../../../src/geometry/measureSegments';
import { removeTimestamps } from '../../../src/geometry/removeTimestamps';
import { flattenSegmentGroups, groupSegments } from '../../../src/geometry/segmentGroups';
import { assignWaypointIds } from '../../../src/services/assignWaypointIds';
import type { ExportContent } from '../../../src/types/export';
import type { RouteDetail, SourceFormat } from '../../../src/types/route';

type Content = Pick<ExportContent, 'segments' | 'waypoints'>;

/** Returns detail with the only changes that format forces on it. */
export async function predictReimport(
  detail: RouteDetail,
  format: SourceFormat,
): Promise<RouteDetail> {
  const content = format === 'gpx' ? applyGpxLimits(detail) : applyKmlLimits(detail);
  const segments = await measureSegments(content.segments);
  const route = { ...detail.route, stats: await computeRouteStats(segments) };
  return { ...detail, route, segments, waypoints: assignWaypointIds(content.waypoints) };
}

/** A rte holds one segment, and longitude 180 is -180. */
function applyGpxLimits({ segments, waypoints }: Content): Content {
  const wrapLongitude = (lon: number): number => (lon === 180 ? -180 : lon);
  const regroupedSegments = flattenSegmentGroups(
    groupSegments(segments).flatMap(group =>
      group[0].kind === 'route' ? group.map(segment => [segment]) : [group],
    ),
  );
  return {
    segments: regroupedSegments.map(({ points, ...segment }) => ({
      ...segment,
      points: { ...points, lon: points.lon.map(wrapLongitude) },
    })),
    waypoints: waypoints.map(waypoint => ({ ...waypoint, lon: wrapLongitude(waypoint.lon) })),
  };
}

/** A line has a time for every point or for none, and a waypoint's altitude of 0 is missing. */
function applyKmlLimits({ segments, waypoints }: Content): Content {
  return {
    segments: segments.map(segment =>
      segment.points.time.some(Number.isNaN) ? removeTimestamps(segment) : segment,
    ),
    waypoints: waypoints.map(waypoint => ({ ...waypoint, ele: waypoint.ele || null })),
  };
}
