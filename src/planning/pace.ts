import type { Activity, ActivityHint } from '../types/route';
import type { Settings } from '../types/settings';

export interface Pace {
  activity: Activity;
  flatSpeedKmh: number;
}

const DEFAULT_FLAT_SPEEDS_KMH: Record<Activity, number> = {
  hiking: 4.2,
  cycling: 22,
  running: 10,
  travel: 50,
};

/** The Swiss signpost formula: minutes per km as a polynomial in gradePercent / 10, from degree 0. */
const HIKING_COEFFICIENTS = [
  14.271, 3.6991, 2.5922, -1.4384, 0.32105, 0.81542, -0.090261, -0.20757, 0.010192, 0.028588,
  -0.00057466, -0.0021842, 1.5176e-5, 8.6894e-5, -1.3584e-7, -1.4026e-6,
];
/** Scarf's equivalence. */
const FLAT_METRES_PER_ASCENT_METRE = 7.92;
const MAX_CYCLING_DESCENT_KMH = 40;

/** An unknown activity is estimated as hiking. */
export function getPace(
  activityHint: ActivityHint,
  flatSpeedsKmh: Settings['flatSpeedsKmh'],
): Pace {
  const activity = activityHint === 'unknown' ? 'hiking' : activityHint;
  return { activity, flatSpeedKmh: flatSpeedsKmh[activity] ?? DEFAULT_FLAT_SPEEDS_KMH[activity] };
}

export function computeSpeedKmh({ activity, flatSpeedKmh }: Pace, gradePercent: number): number {
  switch (activity) {
    case 'hiking':
      return (
        (60 / computeHikingMinutesPerKm(gradePercent)) *
        (flatSpeedKmh / DEFAULT_FLAT_SPEEDS_KMH.hiking)
      );
    case 'running':
      return flatSpeedKmh / (1 + (FLAT_METRES_PER_ASCENT_METRE * Math.max(gradePercent, 0)) / 100);
    case 'cycling':
      return gradePercent >= 0
        ? flatSpeedKmh / (1 + gradePercent ** 2 / 49)
        : Math.min(flatSpeedKmh * (1 - gradePercent / 10), MAX_CYCLING_DESCENT_KMH);
    case 'travel':
      return flatSpeedKmh;
  }
}

function computeHikingMinutesPerKm(gradePercent: number): number {
  const slope = gradePercent / 10;
  if (Math.abs(slope) >= 4) {
    return slope > 0 ? 17 * slope : -9 * slope;
  }
  return HIKING_COEFFICIENTS.reduceRight((sum, coefficient) => sum * slope + coefficient);
}
