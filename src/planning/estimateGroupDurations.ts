import { buildRoutePath } from '../geometry/buildRoutePath';
import type { Segment } from '../types/route';
import type { Pace } from './pace';
import { resampleProfile, type ResampledSpan } from './resampleProfile';
import { buildTimeline, getElapsedS } from './timeline';

/**
 * Returns the estimated seconds of each segment group by groupIndex. The groups included in
 * statistics add up to the estimate of the route, whose resampled path is `profile`.
 */
export async function estimateGroupDurations(
  segments: Segment[],
  profile: ResampledSpan[],
  pace: Pace,
): Promise<Map<number, number>> {
  const timeline = await buildTimeline(profile, pace);
  const durationsS = new Map<number, number>();
  for (const segment of segments) {
    const { cumDist } = segment.points;
    const durationS = segment.isIncludedInStats
      ? getElapsedS(timeline, cumDist[cumDist.length - 1]) - getElapsedS(timeline, cumDist[0])
      : await estimateExcludedSegment(segment, pace);
    durationsS.set(segment.groupIndex, (durationsS.get(segment.groupIndex) ?? 0) + durationS);
  }
  return durationsS;
}

async function estimateExcludedSegment(segment: Segment, pace: Pace): Promise<number> {
  const path = await buildRoutePath([{ ...segment, isIncludedInStats: true }]);
  return (await buildTimeline(await resampleProfile(path), pace)).durationS;
}
