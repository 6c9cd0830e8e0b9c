import type { SegmentDraft } from '../types/route';

export function removeTimestamps(segment: SegmentDraft): SegmentDraft {
  const time = new Float64Array(segment.points.lat.length).fill(NaN);
  return { ...segment, points: { ...segment.points, time } };
}
