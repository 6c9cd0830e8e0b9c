import { MAX_FILE_SIZE_BYTES } from '../../constants/limits';
import { serializeRoute } from '../../formats/serializeRoute';
import { countPoints, slicePoints } from '../../geometry/points';
import type { StorageAdapters } from '../../platform/PlatformAdapters';
import type { ExportContent } from '../../types/export';
import type { Route, RouteDetail, Segment } from '../../types/route';
import { appendNameSuffix } from '../../utils/appendNameSuffix';
import { requireRouteDetail } from '../requireRouteDetail';

/** Upper bounds in GPX: a point in a trk of its own, and a waypoint whose text is all escaped. */
const MAX_POINT_SIZE_BYTES = 1_000;
const MAX_WAYPOINT_SIZE_BYTES = 4_000;

/** One of partCount equal shares of a route's points and waypoints. */
export interface RoutePart {
  route: Route;
  name: string;
  partIndex: number;
  partCount: number;
}

/** Divides the route so that the GPX of each part is within the import limit. Most have one part. */
export async function listRouteParts(
  adapters: StorageAdapters,
  route: Route,
  signal?: AbortSignal,
): Promise<RoutePart[]> {
  let parts = createParts(route, 1);
  const maxSizeBytes =
    route.pointCount * MAX_POINT_SIZE_BYTES + route.waypointCount * MAX_WAYPOINT_SIZE_BYTES;
  if (maxSizeBytes <= MAX_FILE_SIZE_BYTES) {
    return parts;
  }
  const detail = await requireRouteDetail(adapters, route.id);
  while (await hasOversizedPart(detail, parts, signal)) {
    parts = createParts(route, parts.length + 1);
  }
  return parts;
}

export function getPartContent(
  { route, segments, waypoints }: RouteDetail,
  { name, partIndex, partCount }: RoutePart,
): ExportContent {
  const getShare = (itemCount: number): [start: number, end: number] => [
    Math.floor((itemCount * partIndex) / partCount),
    Math.floor((itemCount * (partIndex + 1)) / partCount),
  ];
  return {
    name,
    activityHint: route.activityHint,
    segments: sliceSegments(segments, ...getShare(countPoints(segments))),
    waypoints: waypoints.slice(...getShare(waypoints.length)),
  };
}

function createParts(route: Route, partCount: number): RoutePart[] {
  return Array.from({ length: partCount }, (_, partIndex) => {
    const suffix = partCount > 1 ? ` (${partIndex + 1}/${partCount})` : '';
    return { route, name: appendNameSuffix(route.name, suffix), partIndex, partCount };
  });
}

async function hasOversizedPart(
  detail: RouteDetail,
  parts: RoutePart[],
  signal?: AbortSignal,
): Promise<boolean> {
  for (const part of parts) {
    let sizeBytes = 0;
    const countBytes = async (bytes: Uint8Array): Promise<void> => {
      sizeBytes += bytes.length;
    };
    await serializeRoute(getPartContent(detail, part), 'gpx', countBytes, { signal });
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      return true;
    }
  }
  return false;
}

/**
 * Returns the points in [start, end), counted over all segments. A segment that continues past end
 * also keeps the point at end, so that no edge is lost between two parts.
 */
function sliceSegments(segments: Segment[], start: number, end: number): Segment[] {
  const slices: Segment[] = [];
  let offset = 0;
  for (const segment of segments) {
    const pointCount = segment.points.lat.length;
    if (offset < end && offset + pointCount > start) {
      const startIndex = Math.max(start - offset, 0);
      const endIndex = Math.min(end - offset, pointCount - 1);
      slices.push({ ...segment, points: slicePoints(segment.points, { startIndex, endIndex }) });
    }
    offset += pointCount;
  }
  return slices;
}
