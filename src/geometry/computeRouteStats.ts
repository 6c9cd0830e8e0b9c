import type { RouteStats, Segment } from '../types/route';
import { computeExtent } from './computeExtent';
import { findElevationLegs } from './elevationLegs';
import { smoothElevations } from './smoothElevations';

/** Computes the statistics of the segments that have isIncludedInStats. */
export async function computeRouteStats(segments: Segment[]): Promise<RouteStats> {
  const lines = segments.filter(segment => segment.isIncludedInStats).map(({ points }) => points);
  let distanceM = 0;
  let gainM = 0;
  let lossM = 0;
  for (const points of lines) {
    distanceM += points.cumDist[points.cumDist.length - 1] - points.cumDist[0];
    for (const { heightM } of await findElevationLegs(await smoothElevations(points))) {
      gainM += Math.max(heightM, 0);
      lossM += Math.max(-heightM, 0);
    }
  }

  const elevation = await computeExtent(lines.map(points => points.ele));
  const time = await computeExtent(lines.map(points => points.time));
  return {
    distanceM,
    durationS: time && time.max > time.min ? (time.max - time.min) / 1000 : null,
    gainM,
    lossM,
    minEleM: elevation?.min ?? null,
    maxEleM: elevation?.max ?? null,
    hasElevation: elevation !== null,
    hasTime: time !== null,
  };
}
