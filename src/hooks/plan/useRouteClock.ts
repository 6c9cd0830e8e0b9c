import { DAY_MS } from '../../constants/time';
import { useFormatter } from '../../context/SettingsContext';
import { getLocalTime } from '../../planning/startTime';
import type { RoutePlan } from './useRoutePlan';

const DAYS_PER_WEEK = 7;

interface RouteClock {
  formatTime: (timeMs: number) => string;
  /** Returns a weekday within the coming week, and a date after it. */
  formatDay: (timeMs: number) => string;
  /** Returns the day of timeMs, or null when it is the day of referenceMs. */
  formatOtherDay: (timeMs: number, referenceMs: number) => string | null;
  /** Returns the time, preceded by its day unless that is the day of referenceMs. */
  formatRelativeTime: (timeMs: number, referenceMs: number) => string;
}

/** Formats times in the route's time zone. */
export function useRouteClock({ timeZone, nowMs }: RoutePlan): RouteClock {
  const formatter = useFormatter();
  const getEpochDay = (timeMs: number): number => getLocalTime(timeMs, timeZone).epochDay;
  const formatTime = (timeMs: number): string => formatter.formatTime(timeMs, timeZone);

  function formatDay(timeMs: number): string {
    const epochDay = getEpochDay(timeMs);
    const fields: Intl.DateTimeFormatOptions =
      epochDay - getEpochDay(nowMs) < DAYS_PER_WEEK
        ? { weekday: 'short' }
        : { day: 'numeric', month: 'short' };
    return formatter.formatDate(epochDay * DAY_MS, { ...fields, timeZone: 'UTC' });
  }

  function formatOtherDay(timeMs: number, referenceMs: number): string | null {
    return getEpochDay(timeMs) === getEpochDay(referenceMs) ? null : formatDay(timeMs);
  }

  return {
    formatTime,
    formatDay,
    formatOtherDay,
    formatRelativeTime: (timeMs, referenceMs) =>
      [formatOtherDay(timeMs, referenceMs), formatTime(timeMs)].filter(Boolean).join(' '),
  };
}
