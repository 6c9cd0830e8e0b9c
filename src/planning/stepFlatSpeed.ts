import type { Activity } from '../types/route';
import type { Pace } from './pace';

/** `step` is in the displayed unit, so that speeds are round in km/h and in mph. */
const SPEED_RANGES: Record<Activity, { minKmh: number; maxKmh: number; step: number }> = {
  hiking: { minKmh: 1.5, maxKmh: 8, step: 0.2 },
  cycling: { minKmh: 8, maxKmh: 40, step: 1 },
  running: { minKmh: 5, maxKmh: 22, step: 0.5 },
  travel: { minKmh: 5, maxKmh: 130, step: 5 },
};

/**
 * Returns the next round flat speed in km/h above (direction 1) or below (-1) the pace's, or null
 * at the activity's limit. unitKmh is the size of the displayed unit.
 */
export function stepFlatSpeed(pace: Pace, direction: -1 | 1, unitKmh: number): number | null {
  const { minKmh, maxKmh, step } = SPEED_RANGES[pace.activity];
  const stepKmh = step * unitKmh;
  // Starts from the displayed value, in tenths, so that every step changes what is displayed.
  const stepCount = Math.round((10 * pace.flatSpeedKmh) / unitKmh) / (10 * step);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const speedKmh = Number((nextStepCount * stepKmh).toFixed(4));
  return speedKmh >= minKmh && speedKmh <= maxKmh ? speedKmh : null;
}
