import type { IndexRange } from '../types/geometry';
import type { RouteDetail } from '../types/route';
import { hasInnerPoint } from './handleIndexes';
import { listSegmentGroups } from './segmentGroupSummaries';

/** Returns the path ranges of the segment groups that can become two of positive length. */
export function listSplittableRanges({ segments, path }: RouteDetail): IndexRange[] {
  return listSegmentGroups(segments)
    .flatMap(group => group.range ?? [])
    .filter(range => hasInnerPoint(path, range));
}
