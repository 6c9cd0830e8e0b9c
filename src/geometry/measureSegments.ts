import type { PointColumns } from '../types/geometry';
import type { Segment, SegmentDraft } from '../types/route';
import { forEachChunk } from '../utils/scheduler';
import { computeHaversineM, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

/**
 * Up to this step in degrees, squared, the plane through the step gives the haversine distance to
 * within one part in 10^8, with one trigonometric call instead of five.
 */
const MAX_PLANAR_STEP_SQUARED = 0.005 ** 2;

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
  await forEachChunk(lat.length - 1, (start, end) => addSteps(lat, lon, cumDist, start, end));
  return cumDist;
}

/** Fills cumDist from start + 1 to end. Locals spare an interpreter a lookup for every point. */
function addSteps(
  lat: Float64Array,
  lon: Float64Array,
  cumDist: Float64Array,
  start: number,
  end: number,
): void {
  const { cos, sqrt } = Math;
  const metresPerDegree = METRES_PER_DEGREE;
  const halfRadiansPerDegree = RADIANS_PER_DEGREE / 2;
  let fromLat = lat[start];
  let fromLon = lon[start];
  let distanceM = cumDist[start];
  for (let index = start + 1; index <= end; index++) {
    const toLat = lat[index];
    const toLon = lon[index];
    const latStep = toLat - fromLat;
    const lonStep = toLon - fromLon;
    const latStepSquared = latStep * latStep;
    if (latStepSquared + lonStep * lonStep <= MAX_PLANAR_STEP_SQUARED) {
      const eastStep = lonStep * cos((fromLat + toLat) * halfRadiansPerDegree);
      distanceM += metresPerDegree * sqrt(latStepSquared + eastStep * eastStep);
    } else {
      distanceM += computeHaversineM(fromLat, fromLon, toLat, toLon);
    }
    cumDist[index] = distanceM;
    fromLat = toLat;
    fromLon = toLon;
  }
}
