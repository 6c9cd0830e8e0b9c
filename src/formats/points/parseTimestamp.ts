// The patterns check every range, because Date.parse accepts 30 February, and on Hermes month 13.
const MONTH_AND_DAY = [
  '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])',
  '(?:0[13-9]|1[0-2])-(?:29|30)',
  '(?:0[13578]|1[02])-31',
].join('|');
const LEAP_DAY = '\\d\\d(?:[02468][048]|[13579][26])-02-29';
const DATE = `(?:\\d\\d\\d\\d-(?:${MONTH_AND_DAY})|${LEAP_DAY})`;
const HOURS = '(?:[01]\\d|2[0-3])';
const MINUTES = '[0-5]\\d';
const SECONDS = '[0-5]\\d';

/** The form that nearly all devices write, and that Date.parse reads alike in every engine. */
const STANDARD_TIMESTAMP = new RegExp(`^${DATE}T${HOURS}:${MINUTES}:${SECONDS}(?:\\.\\d\\d\\d)?Z$`);

const ANY_TIME = `(${HOURS}:${MINUTES})(?::(${SECONDS})(?:[.,](\\d+))?)?`;
const ANY_ZONE = `(?:Z|([+-]${HOURS})(?::?(${MINUTES}))?)?`;
const ANY_TIMESTAMP = new RegExp(`^(${DATE})[T ]${ANY_TIME}${ANY_ZONE}$`);

const MAX_TIME_MS = Date.UTC(2100, 0, 1);

/** Returns the milliseconds since the Unix epoch of an ISO 8601 time from 1970 to 2099, or NaN. */
export function parseTimestamp(text: string): number {
  const timeMs = STANDARD_TIMESTAMP.test(text) ? Date.parse(text) : parseAnyTimestamp(text);
  return timeMs > 0 && timeMs < MAX_TIME_MS ? timeMs : NaN;
}

function parseAnyTimestamp(text: string): number {
  const match = ANY_TIMESTAMP.exec(text.trim());
  if (!match) {
    return NaN;
  }
  const [, date, time, seconds = '00', fraction = '', zoneHours = '+00', zoneMinutes = '00'] =
    match;
  const milliseconds = fraction.slice(0, 3).padEnd(3, '0');
  return Date.parse(`${date}T${time}:${seconds}.${milliseconds}${zoneHours}:${zoneMinutes}`);
}
