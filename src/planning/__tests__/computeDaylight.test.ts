import type { Coordinate } from '../../types/geometry';
import { computeDaylight } from '../computeDaylight';

const LONDON = { lat: 51.507, lon: -0.128 };
const SVALBARD = { lat: 78.22, lon: 15.63 };
/** Almanacs give 21:21 British Summer Time for the solstice. */
const LONDON_SOLSTICE_SUNSET_MS = Date.parse('2027-06-21T20:21Z');
const TOLERANCE_MS = 120_000;

function computeForTrip(coordinate: Coordinate, start: string, finish: string) {
  return computeDaylight(coordinate, Date.parse(`2027-${start}Z`), Date.parse(`2027-${finish}Z`));
}

describe('computeDaylight', () => {
  it('returns the sunset of the day of the finish', () => {
    const { sunsetMs } = computeForTrip(LONDON, '06-21T08:00', '06-21T12:00');
    expect(Math.abs(sunsetMs! - LONDON_SOLSTICE_SUNSET_MS)).toBeLessThan(TOLERANCE_MS);
  });

  it('returns the sunset of the evening before a finish after midnight', () => {
    const { sunsetMs } = computeForTrip(LONDON, '06-21T15:00', '06-22T02:00');
    expect(Math.abs(sunsetMs! - LONDON_SOLSTICE_SUNSET_MS)).toBeLessThan(TOLERANCE_MS);
  });

  it.each([
    ['06-21T08:00', '06-21T20:10', 'daylight'],
    ['06-21T08:00', '06-21T20:30', 'afterSunset'],
    ['06-21T15:00', '06-22T02:00', 'afterSunset'],
    ['06-22T01:00', '06-22T03:00', 'beforeSunrise'],
  ])('classifies a trip from %s to %s as %s', (start, finish, expectedStatus) => {
    expect(computeForTrip(LONDON, start, finish).status).toBe(expectedStatus);
  });

  it('has daylight and no sunset at midnight in the polar day', () => {
    expect(computeForTrip(SVALBARD, '06-21T18:00', '06-21T23:00')).toEqual({
      status: 'daylight',
      sunsetMs: null,
    });
  });

  it('is dark at noon in the polar night', () => {
    expect(computeForTrip(SVALBARD, '12-21T09:00', '12-21T11:00')).toEqual({
      status: 'polarNight',
      sunsetMs: null,
    });
  });
});
