import type { MeasuredPoints, PointColumns, RoutePath } from '../types/geometry';
import type { Segment, SegmentDraft } from '../types/route';
import { partitionSegments } from './partitionSegments';
import { concatPoints, slicePoints } from './points';
import { removeTimestamps } from './removeTimestamps';
import { flattenSegmentGroups, groupSegments } from './segmentGroups';

/**
 * Rotates a loop so that it starts and ends at pointIndex, and removes the timestamps. Segments
 * excluded from statistics keep their points and come last.
 */
export function moveLoopStart(
  segments: Segment[],
  path: RoutePath,
  pointIndex: number,
): SegmentDraft[] {
  const [before, after] = partitionSegments(segments, path, pointIndex).map(part =>
    part.filter(segment => segment.isIncludedInStats),
  );
  if (before.length === 0 || after.length === 0) {
    throw new RangeError(`pointIndex (${pointIndex}) must be an inner point of path`);
  }
  // With several groups the old start stays a boundary: of two stages, or of a repeated route.
  const rotatedSegments =
    groupSegments(segments).length === 1
      ? joinSegmentLists(after, before)
      : [...after, ...before, ...segments.filter(segment => !segment.isIncludedInStats)];
  return flattenSegmentGroups(groupSegments(rotatedSegments.map(removeTimestamps)));
}

/** Concatenates the lists, merging the last segment of `first` with the first of `second`. */
function joinSegmentLists(first: Segment[], second: Segment[]): SegmentDraft[] {
  const lastSegment = first[first.length - 1];
  const points = joinPoints(lastSegment.points, second[0].points);
  return [...first.slice(0, -1), { ...lastSegment, points }, ...second.slice(1)];
}

/** A point that both ends `first` and starts `second` is kept once. */
function joinPoints(first: MeasuredPoints, second: MeasuredPoints): PointColumns {
  const isPointShared = (['lat', 'lon', 'ele'] as const).every(column =>
    Object.is(first[column].at(-1), second[column][0]),
  );
  const range = { startIndex: isPointShared ? 1 : 0, endIndex: second.lat.length - 1 };
  return concatPoints([first, slicePoints(second, range)]);
}
