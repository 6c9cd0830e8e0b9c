import type { SegmentDraft } from '../types/route';
import { yieldIfDue } from '../utils/scheduler';
import { removeTimestamps } from './removeTimestamps';
import { flattenSegmentGroups, groupSegments } from './segmentGroups';

/** Reverses the order of the segments and of their points, and removes the timestamps. */
export async function reverseSegments(segments: SegmentDraft[]): Promise<SegmentDraft[]> {
  const reversedSegments: SegmentDraft[] = [];
  for (const segment of segments) {
    const { lat, lon, ele, time } = removeTimestamps(segment).points;
    reversedSegments.push({
      ...segment,
      points: { lat: reverseColumn(lat), lon: reverseColumn(lon), ele: reverseColumn(ele), time },
    });
    await yieldIfDue();
  }
  return flattenSegmentGroups(groupSegments(reversedSegments.reverse()));
}

function reverseColumn(column: Float64Array): Float64Array {
  return column.slice().reverse();
}
