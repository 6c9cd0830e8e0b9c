import { bisectRight } from 'd3-array';
import { interpolate } from '../utils/math';

/** Returns the value at distanceM, which is clamped to the ascending, non-empty distancesM. */
export function interpolateSeries(
  distancesM: Float64Array,
  values: Float64Array,
  distanceM: number,
): number {
  const nextIndex = bisectRight(distancesM, distanceM);
  if (nextIndex === 0) {
    return values[0];
  }
  const index = nextIndex - 1;
  if (nextIndex === values.length) {
    return values[index];
  }
  const fraction = (distanceM - distancesM[index]) / (distancesM[nextIndex] - distancesM[index]);
  return interpolate(values[index], values[nextIndex], fraction);
}
