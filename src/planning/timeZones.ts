import lookUpTimeZone from '@photostructure/tz-lookup';
import { DAY_MS } from '../constants/time';
import type { Coordinate } from '../types/geometry';

/** Hermes uses the system's zone table. Older phones know these zones by an equivalent name. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the IANA time zone at coordinate, or UTC when the phone does not know that zone. */
export function findTimeZone({ lat, lon }: Coordinate): string {
  const timeZone = lookUpTimeZone(lat, lon);
  return [timeZone, EQUIVALENT_ZONES[timeZone]].filter(Boolean).find(isSupportedZone) ?? 'UTC';
}

/** Returns the time whose UTC fields equal the clock in timeZone at timeMs, to the minute. */
export function convertToWallClock(timeMs: number, timeZone: string): number {
  // Hermes on iOS has no offset format and derives formatToParts from this same text.
  const text = getWallClockFormat(timeZone).format(timeMs);
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  return Date.UTC(year, month - 1, day, convertTo24Hour(hour, text), minute);
}

/**
 * The inverse of convertToWallClock. When clocks go back, a repeated time is its first occurrence.
 * When they go forward, a skipped time moves forward with them.
 */
export function convertFromWallClock(wallClockMs: number, timeZone: string): number {
  const [withEarlierOffsetMs, withLaterOffsetMs] = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    timeMs => wallClockMs - (convertToWallClock(timeMs, timeZone) - timeMs),
  );
  return (
    [withEarlierOffsetMs, withLaterOffsetMs].find(
      timeMs => convertToWallClock(timeMs, timeZone) === wallClockMs,
    ) ?? withEarlierOffsetMs
  );
}

/** The phone's own clock setting can override the requested hourCycle. */
function convertTo24Hour(hour: number, text: string): number {
  if (text.includes('PM')) {
    return (hour % 12) + 12;
  }
  return hour % (text.includes('AM') ? 12 : 24);
}

function isSupportedZone(timeZone: string): boolean {
  try {
    getWallClockFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}
