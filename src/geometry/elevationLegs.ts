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
  const legs: IndexRange[] = [];
  // The extremes since the last turning point. Every comparison with a missing value is false.
  let lowIndex = smoothedEle.findIndex(Number.isFinite);
  let highIndex = lowIndex;
  let direction: 'none' | 'up' | 'down' = 'none';
  if (lowIndex === -1) {
    return [];
  }

  await forEachChunk(smoothedEle.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const ele = smoothedEle[index];
      if (direction !== 'up' && ele - smoothedEle[lowIndex] >= MIN_LEG_HEIGHT_M) {
        legs.push({ startIndex: lowIndex, endIndex: index });
        direction = 'up';
        highIndex = index;
      } else if (direction !== 'down' && smoothedEle[highIndex] - ele >= MIN_LEG_HEIGHT_M) {
        legs.push({ startIndex: highIndex, endIndex: index });
        direction = 'down';
        lowIndex = index;
      } else if (ele > smoothedEle[highIndex]) {
        highIndex = index;
        if (direction === 'up') {
          legs[legs.length - 1].endIndex = index;
        }
      } else if (ele < smoothedEle[lowIndex]) {
        lowIndex = index;
        if (direction === 'down') {
          legs[legs.length - 1].endIndex = index;
        }
      }
    }
  });

  return legs.map(({ startIndex, endIndex }) => ({
    startIndex,
    endIndex,
    heightM: smoothedEle[endIndex] - smoothedEle[startIndex],
  }));
}
