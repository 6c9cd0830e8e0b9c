import { GRADE_WINDOW_M } from '../geometry/grade';
import { interpolateElevation } from '../geometry/pathLookup';
import type { RoutePath } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';

/** Bounds the work: above 10,000 km the steps grow instead. */
const MAX_STEP_COUNT = 200_000;
const CHUNK_SIZE = 2_000;

/** One segment in steps of equal length, which make results independent of point density. */
export interface ResampledSpan {
  startM: number;
  stepM: number;
  /** The change of smoothed elevation over each step; 0 where elevation is unknown. */
  risesM: Float64Array;
}

/** Divides each span that has a length into steps of about GRADE_WINDOW_M. */
export async function resampleProfile(path: RoutePath): Promise<ResampledSpan[]> {
  const targetStepM = Math.max(GRADE_WINDOW_M, path.distanceM / MAX_STEP_COUNT);
  const profile: ResampledSpan[] = [];
  for (const { startIndex, endIndex, elevationRange } of path.spans) {
    const startM = path.cumDist[startIndex];
    const lengthM = path.cumDist[endIndex] - startM;
    if (lengthM === 0) {
      continue;
    }
    const risesM = new Float64Array(Math.max(Math.round(lengthM / targetStepM), 1));
    const stepM = lengthM / risesM.length;
    if (elevationRange) {
      let previousEle = interpolateElevation(path, startM, elevationRange);
      const fillRises = (start: number, end: number): void => {
        for (let index = start; index < end; index++) {
          const ele = interpolateElevation(path, startM + (index + 1) * stepM, elevationRange);
          risesM[index] = ele - previousEle;
          previousEle = ele;
        }
      };
      await forEachChunk(risesM.length, fillRises, CHUNK_SIZE);
    }
    profile.push({ startM, stepM, risesM });
  }
  return profile;
}
