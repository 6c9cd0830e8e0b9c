import { findElevationLegs } from '../geometry/elevationLegs';
import type { RoutePath } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';

/** Returns the gain from the start to each point. It never falls and ends at the route's gainM. */
export async function computeCumulativeGain(path: RoutePath): Promise<Float64Array> {
  const gainsM = new Float64Array(path.pointCount);
  let totalGainM = 0;
  let filledCount = 0;
  for (const span of path.spans) {
    const ele = path.smoothedEle.subarray(span.startIndex, span.endIndex + 1);
    for (const leg of (await findElevationLegs(ele)).filter(({ heightM }) => heightM > 0)) {
      const legEle = ele.subarray(leg.startIndex, leg.endIndex + 1);
      const firstPointIndex = span.startIndex + leg.startIndex;
      const gainBeforeM = totalGainM;
      gainsM.fill(totalGainM, filledCount, firstPointIndex);
      await forEachChunk(legEle.length, (start, end) => {
        for (let index = start; index < end; index++) {
          totalGainM = Math.max(totalGainM, gainBeforeM + (legEle[index] - legEle[0]));
          gainsM[firstPointIndex + index] = totalGainM;
        }
      });
      filledCount = firstPointIndex + legEle.length;
    }
  }
  return gainsM.fill(totalGainM, filledCount);
}
