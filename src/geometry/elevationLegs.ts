import type { IndexRange } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';

const MIN_LEG_HEIGHT_M = 3;

/** An ascent (heightM > 0) or a descent between two turning points. */
export interface ElevationLeg extends IndexRange {
  heightM: number;
}

/**
 * Splits one segment's smoothed elevations at their turning points, ignoring reversals below
 * MIN_LEG_HEIGHT_M. A reversed series gives the same legs with the opposite sign.
 */
export async function findElevationLegs(smoothedEle: Float64Array): Promise<ElevationLeg[]> {
  const firstKnownIndex = smoothedEle.findIndex(Number.isFinite);
  if (firstKnownIndex === -1) {
    return [];
  }
  const turningIndexes: number[] = [];
  // The extremes since the last turning point. Every comparison with a missing value is false.
  let [lowIndex, highIndex] = [firstKnownIndex, firstKnownIndex];
  let [lowEle, highEle] = [smoothedEle[lowIndex], smoothedEle[highIndex]];
  let [isAscending, isDescending] = [false, false];

  await forEachChunk(smoothedEle.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const ele = smoothedEle[index];
      if (!isAscending && ele - lowEle >= MIN_LEG_HEIGHT_M) {
        turningIndexes.push(lowIndex);
        [isAscending, isDescending] = [true, false];
        highEle = -Infinity;
      } else if (!isDescending && highEle - ele >= MIN_LEG_HEIGHT_M) {
        turningIndexes.push(highIndex);
        [isAscending, isDescending] = [false, true];
        lowEle = Infinity;
      }
      if (ele > highEle) {
        highIndex = index;
        highEle = ele;
      } else if (ele < lowEle) {
        lowIndex = index;
        lowEle = ele;
      }
    }
  });

  const lastIndex = isAscending ? highIndex : lowIndex;
  return turningIndexes.map((startIndex, legIndex) => {
    const endIndex = turningIndexes.at(legIndex + 1) ?? lastIndex;
    return { startIndex, endIndex, heightM: smoothedEle[endIndex] - smoothedEle[startIndex] };
  });
}
