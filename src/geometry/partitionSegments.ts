import type { RoutePath } from '../types/geometry';
import type { Segment } from '../types/route';
import { findSpan } from './pathLookup';
import { slicePoints } from './points';

/**
 * Returns the segments before and after pointIndex. An inner point of a segment ends one part and
 * starts the other, so no edge is lost. At a segment's first or last point the segment stays whole.
 */
export function partitionSegments(
  segments: Segment[],
  path: RoutePath,
  pointIndex: number,
): [before: Segment[], after: Segment[]] {
  const span = findSpan(path, pointIndex);
  const segment = segments[span.segmentIndex];
  const before = segments.slice(0, span.segmentIndex);
  const after = segments.slice(span.segmentIndex + 1);
  if (pointIndex === span.startIndex) {
    return [before, [segment, ...after]];
  }
  if (pointIndex === span.endIndex) {
    return [[...before, segment], after];
  }

  const sliceSegment = (startIndex: number, endIndex: number): Segment => ({
    ...segment,
    points: slicePoints(segment.points, { startIndex, endIndex }),
  });
  const localIndex = pointIndex - span.startIndex;
  return [
    [...before, sliceSegment(0, localIndex)],
    [sliceSegment(localIndex, span.endIndex - span.startIndex), ...after],
  ];
}
