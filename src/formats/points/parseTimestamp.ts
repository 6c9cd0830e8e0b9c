const DATE = '(\\d{4})-(0[1-9]|1[0-2])-(\\d\\d)';
const TIME = '([01]\\d|2[0-3]):([0-5]\\d)(?::([0-5]\\d(?:\\.\\d+)?))?';
const ZONE = '(?:Z|([+-])([01]\\d|2[0-3])(?::?([0-5]\\d))?)?';
const TIMESTAMP = new RegExp(`^${DATE}[T ]${TIME}${ZONE}$`);

const MAX_TIME_MS = Date.UTC(2100, 0, 1);

/** Returns the milliseconds since the Unix epoch of an ISO 8601 time from 1970 to 2099, or NaN. */
export function parseTimestamp(text: string): number {
  const match = TIMESTAMP.exec(text.trim());
  if (!match) {
    return NaN;
  }
  const offsetMinutes = match[7]
    ? (match[7] === '-' ? -1 : 1) * (+match[8] * 60 + +(match[9] ?? 0))
    : 0;
  const timeMs =
    Date.UTC(+match[1], +match[2] - 1, +match[3], +match[4], +match[5] - offsetMinutes) +
    Math.round(+(match[6] ?? 0) * 1000);
  return timeMs > 0 && timeMs < MAX_TIME_MS ? timeMs : NaN;
}
