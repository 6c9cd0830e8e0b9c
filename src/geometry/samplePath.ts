import type { Coordinate, IndexRange, RoutePath } from '../types/geometry';
import { interpolate } from '../utils/math';
import { computeGradePercent } from './grade';
import { findSpan, getFullRange, interpolateCoordinate, locateDistance } from './pathLookup';

export interface PathSample {
  distanceM: number;
  coordinate: Coordinate;
  /** Unsmoothed where the neighbouring points have an elevation. */
  elevationM: number | null;
  smoothedElevationM: number | null;
  gradePercent: number | null;
}

/** Reads the full-resolution path at distanceM, in logarithmic time. */
export function samplePath(
  path: RoutePath,
  distanceM: number,
  range: IndexRange = getFullRange(path),
): PathSample {
  const { index, nextIndex, fraction } = locateDistance(path, distanceM, range);
  const readColumn = (column: Float64Array): number | null => {
    const value = interpolate(column[index], column[nextIndex], fraction);
    return Number.isNaN(value) ? null : value;
  };
  const smoothedElevationM = readColumn(path.smoothedEle);
  return {
    distanceM,
    coordinate: interpolateCoordinate(path, distanceM, range),
    elevationM: readColumn(path.ele) ?? smoothedElevationM,
    smoothedElevationM,
    gradePercent: computeGradePercent(path, distanceM, findSpan(path, index)),
  };
}
