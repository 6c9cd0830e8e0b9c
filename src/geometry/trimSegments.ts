import type { IndexRange, RoutePath } from '../types/geometry';
import type { Segment } from '../types/route';
import { slicePoints } from './points';
import { flattenSegmentGroups, groupSegments } from './segmentGroups';

/**
 * Returns the points of path in the range, as segments that share the original columns. Segments
 * excluded from statistics are not in path, so they are removed.
 */
export function trimSegments(
  segments: Segment[],
  path: RoutePath,
  { startIndex, endIndex }: IndexRange,
): Segment[] {
  if (startIndex >= endIndex) {
    throw new RangeError(`startIndex (${startIndex}) must be less than endIndex (${endIndex})`);
  }
  const keptSegments = path.spans
    .filter(span => span.endIndex >= startIndex && span.startIndex <= endIndex)
    .map(span => {
      const segment = segments[span.segmentIndex];
      const points = slicePoints(segment.points, {
        startIndex: Math.max(startIndex, span.startIndex) - span.startIndex,
        endIndex: Math.min(endIndex, span.endIndex) - span.startIndex,
      });
      return { ...segment, points };
    });
  return flattenSegmentGroups(groupSegments(keptSegments));
}
