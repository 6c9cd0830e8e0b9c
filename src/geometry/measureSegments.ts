import type { PointColumns } from '../types/geometry';
import type { Segment, SegmentDraft } from '../types/route';
import { forEachChunk } from '../utils/scheduler';
import { computeHaversineM } from './distance';

/** Adds cumDist, which continues across the gaps between the segments included in statistics. */
export async function measureSegments(drafts: SegmentDraft[]): Promise<Segment[]> {
  const segments: Segment[] = [];
  let routeDistanceM = 0;
  for (const draft of drafts) {
    const cumDist = await computeCumDist(
      draft.points,
      draft.isIncludedInStats ? routeDistanceM : 0,
    );
    if (draft.isIncludedInStats) {
      routeDistanceM = cumDist[cumDist.length - 1];
    }
    segments.push({ ...draft, points: { ...draft.points, cumDist } });
  }
  return segments;
}

async function computeCumDist({ lat, lon }: PointColumns, offsetM: number): Promise<Float64Array> {
  const cumDist = new Float64Array(lat.length);
  cumDist[0] = offsetM;
  await forEachChunk(lat.length - 1, (start, end) => {
    for (let index = start; index < end; index++) {
      const stepM = computeHaversineM(lat[index], lon[index], lat[index + 1], lon[index + 1]);
      cumDist[index + 1] = cumDist[index] + stepM;
    }
  });
  return cumDist;
}
