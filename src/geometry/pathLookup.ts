import { bisectRight, bisector } from 'd3-array';
import type { Coordinate, IndexRange, PathSpan, RoutePath } from '../types/geometry';
import { clamp, interpolate } from '../utils/math';
import { computeDistanceM, unwrapLongitude } from './distance';
import { getCoordinate, getLastCoordinate } from './points';

/** A route whose ends are at most this far apart is a loop. */
const MAX_LOOP_GAP_M = 200;

const spanBisector = bisector((span: PathSpan) => span.endIndex);

/** A position at `fraction` of the way from the point at index to the point at nextIndex. */
interface EdgePosition {
  index: number;
  nextIndex: number;
  fraction: number;
}

export function getFullRange(path: RoutePath): IndexRange {
  return { startIndex: 0, endIndex: path.pointCount - 1 };
}

/** Returns the index of the last point in range whose cumDist is at most distanceM. */
export function findPointIndex(
  path: RoutePath,
  distanceM: number,
  { startIndex, endIndex }: IndexRange = getFullRange(path),
): number {
  return Math.max(bisectRight(path.cumDist, distanceM, startIndex, endIndex + 1) - 1, startIndex);
}

/** Returns the index of the point whose cumDist is nearest to distanceM. */
export function findNearestPointIndex(path: RoutePath, distanceM: number): number {
  if (distanceM <= 0) {
    return 0;
  }
  const { index, nextIndex, fraction } = locateDistance(path, distanceM, getFullRange(path));
  return fraction > 0.5 ? nextIndex : index;
}

export function findSpan(path: RoutePath, pointIndex: number): PathSpan {
  return path.spans[spanBisector.left(path.spans, pointIndex)];
}

export function interpolateCoordinate(
  path: RoutePath,
  distanceM: number,
  range: IndexRange = getFullRange(path),
): Coordinate {
  const { index, nextIndex, fraction } = locateDistance(path, distanceM, range);
  const nextLon = unwrapLongitude(path.lon[nextIndex], path.lon[index]);
  return {
    lat: interpolate(path.lat[index], path.lat[nextIndex], fraction),
    lon: unwrapLongitude(interpolate(path.lon[index], nextLon, fraction), 0),
  };
}

/** Returns the smoothed elevation at distanceM, which is clamped to elevationRange. */
export function interpolateElevation(
  path: RoutePath,
  distanceM: number,
  elevationRange: IndexRange,
): number {
  const { index, nextIndex, fraction } = locateDistance(path, distanceM, elevationRange);
  return interpolate(path.smoothedEle[index], path.smoothedEle[nextIndex], fraction);
}

/** A short straight line also has ends that are close, so a loop must be longer than its gap. */
export function isLoop(path: RoutePath): boolean {
  const hasPointBetweenEnds = path.cumDist[findPointIndex(path, 0) + 1] < path.distanceM;
  if (!hasPointBetweenEnds) {
    return false;
  }
  const gapM = computeDistanceM(getCoordinate(path, 0), getLastCoordinate(path));
  return gapM <= MAX_LOOP_GAP_M && path.distanceM > 2 * gapM;
}

export function locateDistance(
  path: RoutePath,
  distanceM: number,
  range: IndexRange,
): EdgePosition {
  const index = findPointIndex(path, distanceM, range);
  const nextIndex = Math.min(index + 1, range.endIndex);
  const edgeLengthM = path.cumDist[nextIndex] - path.cumDist[index];
  const fraction = edgeLengthM > 0 ? (distanceM - path.cumDist[index]) / edgeLengthM : 0;
  return { index, nextIndex, fraction: clamp(fraction, 0, 1) };
}
