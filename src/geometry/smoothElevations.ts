import type { MeasuredPoints } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';

/** Points further apart than this are not noise samples of one another and are not averaged. */
const MAX_SMOOTHING_STEP_M = 500;

/** The latest points that have an elevation, newest first. */
interface History {
  eles: number[];
  indexes: number[];
  distanceM: number;
  /** The number of points since the last long step. */
  runLength: number;
}

/**
 * Returns the centred 5-point average of one segment's known elevations, with NaN where ele is
 * missing. The window narrows towards the ends of a run, so both ends keep their value.
 */
export async function smoothElevations(points: MeasuredPoints): Promise<Float64Array> {
  const smoothed = points.ele.slice();
  let history: History = { eles: [0, 0, 0, 0], indexes: [0, 0], distanceM: 0, runLength: 0 };
  await forEachChunk(smoothed.length, (start, end) => {
    history = smoothChunk(points, smoothed, history, start, end);
  });
  return smoothed;
}

/** Keeps the history in locals, whose suffix counts back from the current point. */
function smoothChunk(
  { ele, cumDist }: MeasuredPoints,
  smoothed: Float64Array,
  history: History,
  start: number,
  end: number,
): History {
  const { isNaN } = Number;
  let [ele1, ele2, ele3, ele4] = history.eles;
  let [index1, index2] = history.indexes;
  let { distanceM, runLength } = history;
  for (let index = start; index < end; index++) {
    const ele0 = ele[index];
    if (isNaN(ele0)) {
      continue;
    }
    const previousDistanceM = distanceM;
    distanceM = cumDist[index];
    runLength = distanceM - previousDistanceM > MAX_SMOOTHING_STEP_M ? 1 : runLength + 1;
    // A point gets its 3-point average first and, if the run goes on, its 5-point average.
    // Adding symmetric pairs first gives a reversed segment bit-identical values.
    if (runLength >= 3) {
      smoothed[index1] = (ele1 + (ele2 + ele0)) / 3;
    }
    if (runLength >= 5) {
      smoothed[index2] = (ele2 + (ele3 + ele1) + (ele4 + ele0)) / 5;
    }
    ele4 = ele3;
    ele3 = ele2;
    ele2 = ele1;
    ele1 = ele0;
    index2 = index1;
    index1 = index;
  }
  return { eles: [ele1, ele2, ele3, ele4], indexes: [index1, index2], distanceM, runLength };
}
