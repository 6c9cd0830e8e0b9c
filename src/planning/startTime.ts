import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { convertFromWallClock, convertToWallClock } from './timeZones';

/** Today and the six days after it, which is the span of a forecast. */
export const START_DAY_COUNT = 7;
export const START_MINUTE_STEP = 15;
const DEFAULT_START_HOUR = 9;

/** A day and a time on the clock of the route's time zone. */
export interface LocalTime {
  /** Days since 1970-01-01. */
  epochDay: number;
  hour: number;
  minute: number;
}

/** Returns the saved start time, or null when there is none or it has passed. */
export function getUpcomingStartMs(plannedStartAt: string | null, nowMs: number): number | null {
  const startMs = plannedStartAt === null ? null : Date.parse(plannedStartAt);
  return startMs !== null && startMs >= nowMs ? startMs : null;
}

/** Returns the next time that the clock in timeZone shows DEFAULT_START_HOUR. */
export function getDefaultStartMs(nowMs: number, timeZone: string): number {
  const today = { ...getLocalTime(nowMs, timeZone), hour: DEFAULT_START_HOUR, minute: 0 };
  const todayMs = getTimeMs(today, timeZone);
  return todayMs > nowMs
    ? todayMs
    : getTimeMs({ ...today, epochDay: today.epochDay + 1 }, timeZone);
}

/** Every time zone's offset is a multiple of START_MINUTE_STEP, so no zone is needed. */
export function getEarliestStartMs(nowMs: number): number {
  const stepMs = START_MINUTE_STEP * MINUTE_MS;
  return (Math.floor(nowMs / stepMs) + 1) * stepMs;
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  const clock = new Date(convertToWallClock(timeMs, timeZone));
  return {
    epochDay: Math.floor(clock.getTime() / DAY_MS),
    hour: clock.getUTCHours(),
    minute: clock.getUTCMinutes(),
  };
}

export function getTimeMs({ epochDay, hour, minute }: LocalTime, timeZone: string): number {
  return convertFromWallClock(epochDay * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS, timeZone);
}
