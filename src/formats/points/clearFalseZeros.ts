import { computeDistanceM } from '../../geometry/distance';
import { getCoordinate } from '../../geometry/points';
import type { PointColumns } from '../../types/geometry';
import { forEachChunk } from '../../utils/scheduler';

const MIN_TOLERANCE_M = 50;
const NO_INDEX = -1;

/**
 * Marks as missing, in place, each run of zero elevations that neither neighbouring elevation makes
 * plausible. Such a run is a GPS dropout or a KML line that is clamped to the ground.
 */
export async function clearFalseZeros(points: PointColumns): Promise<void> {
  const { ele } = points;
  if (!ele.includes(0)) {
    return;
  }
  let beforeIndex = NO_INDEX;
  let firstZeroIndex = NO_INDEX;
  let lastZeroIndex = NO_INDEX;
  const endRun = (afterIndex: number): void => {
    if (
      !isZeroPlausible(points, firstZeroIndex, beforeIndex) &&
      !isZeroPlausible(points, lastZeroIndex, afterIndex)
    ) {
      ele.fill(NaN, firstZeroIndex, lastZeroIndex + 1);
    }
    firstZeroIndex = NO_INDEX;
  };

  await forEachChunk(ele.length, (start, end) => {
    for (let index = start; index < end; index++) {
      if (ele[index] === 0) {
        firstZeroIndex = firstZeroIndex === NO_INDEX ? index : firstZeroIndex;
        lastZeroIndex = index;
      } else if (!Number.isNaN(ele[index])) {
        if (firstZeroIndex !== NO_INDEX) {
          endRun(index);
        }
        beforeIndex = index;
      }
    }
  });
  if (firstZeroIndex !== NO_INDEX) {
    endRun(NO_INDEX);
  }
}

function isZeroPlausible(points: PointColumns, zeroIndex: number, neighborIndex: number): boolean {
  if (neighborIndex === NO_INDEX) {
    return false;
  }
  const distanceM = computeDistanceM(
    getCoordinate(points, zeroIndex),
    getCoordinate(points, neighborIndex),
  );
  return Math.abs(points.ele[neighborIndex]) <= Math.max(MIN_TOLERANCE_M, distanceM);
}
