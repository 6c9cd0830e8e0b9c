import { parseTimestamp } from '../parseTimestamp';

const NOON_MS = Date.UTC(2026, 6, 4, 12);

describe('parseTimestamp', () => {
  it.each([
    '2026-07-04T12:00:00Z',
    '2026-07-04T12:00:00',
    '2026-07-04 12:00:00',
    '2026-07-04T12:00Z',
    '\n 2026-07-04T12:00:00Z\n',
    '2026-07-04T14:00:00+02:00',
    '2026-07-04T17:45:00+0545',
    '2026-07-04T09:00:00-03',
    '2026-07-04T08:30:00-03:30',
  ])('reads %j as noon UTC', text => {
    expect(parseTimestamp(text)).toBe(NOON_MS);
  });

  it.each([
    ['.5', 500],
    [',25', 250],
    ['.125', 125],
    ['.1234567', 123],
  ])('reads the fraction %s as %d ms', (fraction, expectedMs) => {
    expect(parseTimestamp(`2026-07-04T12:00:00${fraction}Z`)).toBe(NOON_MS + expectedMs);
  });

  it('reads every day of a leap year', () => {
    const timesMs = Array.from({ length: 366 }, (_, day) => Date.UTC(2024, 0, 1 + day));
    expect(timesMs.map(timeMs => parseTimestamp(new Date(timeMs).toISOString()))).toEqual(timesMs);
  });

  it.each([
    'July 4, 2026 12:00',
    '1783166400',
    '2026-07-04',
    '2026-13-04T12:00:00Z',
    '2026-02-29T12:00:00Z',
    '2026-04-31T12:00:00Z',
    '2026-07-04T25:00:00Z',
    '1970-01-01T00:00:00Z',
    '0099-01-01T00:00:00Z',
    '2100-01-01T00:00:00Z',
  ])('treats %s as missing', text => {
    expect(parseTimestamp(text)).toBeNaN();
  });
});
