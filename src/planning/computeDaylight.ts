import { getTimes } from 'suncalc';
import { DAY_MS } from '../constants/time';
import type { Coordinate } from '../types/geometry';

interface Daylight {
  /** The light at the finish. */
  status: 'daylight' | 'afterSunset' | 'beforeSunrise' | 'polarNight';
  /** null when the sun does not set that day. */
  sunsetMs: number | null;
}

/** Returns the sunset of the day of the finish, or of the evening before an overnight finish. */
export function computeDaylight(
  { lat, lon }: Coordinate,
  startMs: number,
  finishMs: number,
): Daylight {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(finishMs), lat, lon);
  const sunsetMs = sunset?.getTime() ?? null;
  if (alwaysDown) {
    return { status: 'polarNight', sunsetMs };
  }
  if (sunrise && finishMs < sunrise.getTime()) {
    const previousSunsetMs = getTimes(new Date(finishMs - DAY_MS), lat, lon).sunset?.getTime();
    return previousSunsetMs !== undefined && previousSunsetMs > startMs
      ? { status: 'afterSunset', sunsetMs: previousSunsetMs }
      : { status: 'beforeSunrise', sunsetMs };
  }
  return {
    status: sunsetMs !== null && finishMs > sunsetMs ? 'afterSunset' : 'daylight',
    sunsetMs,
  };
}
