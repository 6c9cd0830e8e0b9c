import { MINUTE_MS } from '../../constants/time';

const MINUTE_PREFIX_LENGTH = '2025-06-01T10:30:'.length;

/**
 * Returns a function that formats milliseconds since the Unix epoch as ISO 8601 in UTC. It reuses
 * the text up to the minute, because one Date for each point is the slowest part of an export.
 */
export function createTimestampFormatter(): (timeMs: number) => string {
  let minuteStartMs = NaN;
  let minutePrefix = '';
  return timeMs => {
    const offsetMs = timeMs % MINUTE_MS;
    if (timeMs - offsetMs !== minuteStartMs) {
      minuteStartMs = timeMs - offsetMs;
      minutePrefix = new Date(minuteStartMs).toISOString().slice(0, MINUTE_PREFIX_LENGTH);
    }
    const seconds = offsetMs / 1000;
    return seconds < 10 ? `${minutePrefix}0${seconds}Z` : `${minutePrefix}${seconds}Z`;
  };
}
