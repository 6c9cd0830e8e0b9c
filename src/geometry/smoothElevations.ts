import type { MeasuredPoints } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';

/** Points further apart than this are not noise samples of one another and are not averaged. */
const MAX_SMOOTHING_STEP_M = 500;

/**
 * Returns the centred 5-point average of one segment's known elevations, with NaN where ele is
 * missing. The window narrows towards the ends of a run, so both ends keep their value.
 */
export async function smoothElevations(points: MeasuredPoints): Promise<Float64Array> {
  const { ele } = points;
  const smoothed = ele.slice();
  for (const run of await findSmoothingRuns(points)) {
    const lastPosition = run.length - 1;
    await forEachChunk(lastPosition, (start, end) => {
      for (let position = Math.max(start, 1); position < end; position++) {
        // Adding symmetric pairs first gives a reversed segment bit-identical values.
        const innerSum = ele[run[position]] + (ele[run[position - 1]] + ele[run[position + 1]]);
        smoothed[run[position]] =
          position === 1 || position === lastPosition - 1
            ? innerSum / 3
            : (innerSum + (ele[run[position - 2]] + ele[run[position + 2]])) / 5;
      }
    });
  }
  return smoothed;
}

/** Splits the indexes with elevation at each long step, keeping the runs with an inner point. */
async function findSmoothingRuns({ ele, cumDist }: MeasuredPoints): Promise<number[][]> {
  const runs: number[][] = [];
  let run: number[] = [];
  let previousDistanceM = -Infinity;
  await forEachChunk(ele.length, (start, end) => {
    for (let index = start; index < end; index++) {
      if (Number.isNaN(ele[index])) {
        continue;
      }
      if (cumDist[index] - previousDistanceM > MAX_SMOOTHING_STEP_M) {
        run = [];
        runs.push(run);
      }
      run.push(index);
      previousDistanceM = cumDist[index];
    }
  });
  return runs.filter(indexes => indexes.length > 2);
}
