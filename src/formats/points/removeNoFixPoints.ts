import { computeDistanceM } from '../../geometry/distance';
import { getCoordinate } from '../../geometry/points';
import type { Coordinate, PointColumns } from '../../types/geometry';
import { forEachChunk } from '../../utils/scheduler';
import type { RouteDocument } from '../RouteDocument';
import { PointCollector } from './PointCollector';

const ORIGIN: Coordinate = { lat: 0, lon: 0 };
/** Less than the distance from ORIGIN to the nearest land. */
const NEARBY_DISTANCE_M = 500_000;

/** Skips the points at 0°, 0°, which a receiver writes while it has no fix, where they are outliers. */
export async function removeNoFixPoints(route: RouteDocument): Promise<void> {
  const allLines = route.groups.flatMap(group => group.lines);
  if (!allLines.some(({ lat }) => lat.includes(0)) || !(await isOriginOutlier(allLines))) {
    return;
  }
  for (const group of route.groups) {
    for (const [index, line] of group.lines.entries()) {
      group.lines[index] = await omitOrigin(line);
      route.skippedPointCount += line.lat.length - group.lines[index].lat.length;
    }
    group.lines = group.lines.filter(({ lat }) => lat.length > 0);
  }
  route.groups = route.groups.filter(group => group.lines.length > 0);
}

/** Returns whether none of the other points is near ORIGIN, while some are near each other. */
async function isOriginOutlier(lines: PointColumns[]): Promise<boolean> {
  let hasPointNearOrigin = false;
  let hasShortStep = false;
  for (const line of lines) {
    await forEachOtherIndex(line, index => {
      const coordinate = getCoordinate(line, index);
      hasPointNearOrigin ||= isNear(coordinate, ORIGIN);
      hasShortStep ||= index > 0 && isNear(coordinate, getCoordinate(line, index - 1));
    });
  }
  return hasShortStep && !hasPointNearOrigin;
}

async function omitOrigin(line: PointColumns): Promise<PointColumns> {
  const points = new PointCollector();
  await forEachOtherIndex(line, index =>
    points.appendPoint(line.lat[index], line.lon[index], line.ele[index], line.time[index]),
  );
  return points.toColumns();
}

/** Visits the points that are not at ORIGIN. */
function forEachOtherIndex(
  { lat, lon }: PointColumns,
  visitIndex: (index: number) => void,
): Promise<void> {
  return forEachChunk(lat.length, (start, end) => {
    for (let index = start; index < end; index++) {
      if (lat[index] !== 0 || lon[index] !== 0) {
        visitIndex(index);
      }
    }
  });
}

function isNear(first: Coordinate, second: Coordinate): boolean {
  return computeDistanceM(first, second) <= NEARBY_DISTANCE_M;
}
