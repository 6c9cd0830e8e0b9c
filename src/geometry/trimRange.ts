import type { IndexRange, RoutePath } from '../types/geometry';
import { findInnerRange } from './handleIndexes';
import { findSpan } from './pathLookup';

/**
 * Returns range with its start as near to pointIndex as leaves a positive length. It skips a
 * segment's last point, which would remain as a one-point segment.
 */
export function moveTrimStart(path: RoutePath, range: IndexRange, pointIndex: number): IndexRange {
  const span = findSpan(path, pointIndex);
  const isLastOfSpan = pointIndex === span.endIndex && pointIndex > span.startIndex;
  const maxIndex = findInnerRange(path, range).endIndex;
  return { ...range, startIndex: Math.min(isLastOfSpan ? pointIndex + 1 : pointIndex, maxIndex) };
}

/** The counterpart of moveTrimStart, which skips a segment's first point. */
export function moveTrimEnd(path: RoutePath, range: IndexRange, pointIndex: number): IndexRange {
  const span = findSpan(path, pointIndex);
  const isFirstOfSpan = pointIndex === span.startIndex && pointIndex < span.endIndex;
  const minIndex = findInnerRange(path, range).startIndex;
  return { ...range, endIndex: Math.max(isFirstOfSpan ? pointIndex - 1 : pointIndex, minIndex) };
}
