import { bisectLeft, bisectRight } from 'd3-array';
import type { IndexRange, RoutePath } from '../types/geometry';
import { clamp } from '../utils/math';
import { findNearestPointIndex, findSpan } from './pathLookup';

/**
 * Returns the points that are at a positive distance from both ends of range. Without any,
 * startIndex exceeds endIndex.
 */
export function findInnerRange({ cumDist }: RoutePath, range: IndexRange): IndexRange {
  return {
    startIndex: bisectRight(cumDist, cumDist[range.startIndex]),
    endIndex: bisectLeft(cumDist, cumDist[range.endIndex]) - 1,
  };
}

export function hasInnerPoint(path: RoutePath, range: IndexRange): boolean {
  const { startIndex, endIndex } = findInnerRange(path, range);
  return startIndex <= endIndex;
}

/**
 * Returns the point about offsetM along the route from pointIndex. It moves by at least one edge of
 * positive length, and stops at the end of a segment so that a handle can reach it exactly.
 */
export function offsetPointIndex(path: RoutePath, pointIndex: number, offsetM: number): number {
  const { startIndex: nextIndex, endIndex: previousIndex } = findInnerRange(path, {
    startIndex: pointIndex,
    endIndex: pointIndex,
  });
  const targetIndex = findNearestPointIndex(path, path.cumDist[pointIndex] + offsetM);
  if (offsetM > 0) {
    return nextIndex < path.pointCount
      ? clamp(targetIndex, nextIndex, findSpan(path, nextIndex).endIndex)
      : path.pointCount - 1;
  }
  return previousIndex >= 0
    ? clamp(targetIndex, findSpan(path, previousIndex).startIndex, previousIndex)
    : 0;
}
