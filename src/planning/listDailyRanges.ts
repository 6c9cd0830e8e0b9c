import { getFullRange } from '../geometry/pathLookup';
import { listSegmentGroups } from '../geometry/segmentGroupSummaries';
import type { IndexRange, RoutePath } from '../types/geometry';
import type { Segment } from '../types/route';

/** Bounds the time zone and sunset calculations, which run once for each day. */
const MAX_DAY_COUNT = 60;

/**
 * Returns the path range of each included segment group that has a length. With more than
 * MAX_DAY_COUNT of them, returns the whole path as one range.
 */
export function listDailyRanges(segments: Segment[], path: RoutePath): IndexRange[] {
  const ranges = listSegmentGroups(segments)
    .flatMap(({ range }) => range ?? [])
    .filter(({ startIndex, endIndex }) => path.cumDist[endIndex] > path.cumDist[startIndex]);
  return ranges.length <= MAX_DAY_COUNT ? ranges : [getFullRange(path)];
}
