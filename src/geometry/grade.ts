import type { PathSpan, RoutePath } from '../types/geometry';
import { findPointIndex, findSpan, interpolateElevation } from './pathLookup';

export const GRADE_WINDOW_M = 50;

export const GRADE_BANDS = ['flat', 'gentle', 'moderate', 'steep', 'extreme'] as const;
export type GradeBand = (typeof GRADE_BANDS)[number];

/**
 * Returns the signed grade over the window centred on distanceM, cut at the ends of the segment;
 * null without elevation. Pass span for a segment's last point, which shares its cumDist with the
 * next segment's first.
 */
export function computeGradePercent(
  path: RoutePath,
  distanceM: number,
  { elevationRange }: PathSpan = findSpan(path, findPointIndex(path, distanceM)),
): number | null {
  if (!elevationRange) {
    return null;
  }
  const firstM = path.cumDist[elevationRange.startIndex];
  const lastM = path.cumDist[elevationRange.endIndex];
  if (distanceM < firstM || distanceM > lastM || firstM === lastM) {
    return null;
  }
  const startM = Math.max(distanceM - GRADE_WINDOW_M / 2, firstM);
  const endM = Math.min(distanceM + GRADE_WINDOW_M / 2, lastM);
  const riseM =
    interpolateElevation(path, endM, elevationRange) -
    interpolateElevation(path, startM, elevationRange);
  return (100 * riseM) / (endM - startM);
}

export function getGradeBand(gradePercent: number): GradeBand {
  const magnitude = Math.abs(gradePercent);
  if (magnitude < 3) {
    return 'flat';
  }
  if (magnitude < 6) {
    return 'gentle';
  }
  if (magnitude < 10) {
    return 'moderate';
  }
  return magnitude <= 15 ? 'steep' : 'extreme';
}
