import { sum } from 'd3-array';
import { clamp } from '../utils/math';
import { forEachChunk } from '../utils/scheduler';
import { interpolateSeries } from './interpolateSeries';
import { computeSpeedKmh, type Pace } from './pace';
import type { ResampledSpan } from './resampleProfile';

/** A steeper step is an elevation error, which would otherwise add hours to the estimate. */
const MAX_GRADE_PERCENT = 100;

/** The estimated moving time from the route's start to each distance along it. */
export interface Timeline {
  distancesM: Float64Array;
  elapsedS: Float64Array;
  durationS: number;
}

export async function buildTimeline(profile: ResampledSpan[], pace: Pace): Promise<Timeline> {
  const stepCount = sum(profile, span => span.risesM.length);
  const distancesM = new Float64Array(stepCount + 1);
  const elapsedS = new Float64Array(stepCount + 1);
  let index = 0;
  for (const { startM, stepM, risesM } of profile) {
    await forEachChunk(risesM.length, (start, end) => {
      for (let stepIndex = start; stepIndex < end; stepIndex++) {
        const gradePercent = (100 * risesM[stepIndex]) / stepM;
        const speedKmh = computeSpeedKmh(
          pace,
          clamp(gradePercent, -MAX_GRADE_PERCENT, MAX_GRADE_PERCENT),
        );
        index++;
        distancesM[index] = startM + (stepIndex + 1) * stepM;
        elapsedS[index] = elapsedS[index - 1] + (3.6 * stepM) / speedKmh;
      }
    });
  }
  return { distancesM, elapsedS, durationS: elapsedS[stepCount] };
}

export function getElapsedS({ distancesM, elapsedS }: Timeline, distanceM: number): number {
  return interpolateSeries(distancesM, elapsedS, distanceM);
}
