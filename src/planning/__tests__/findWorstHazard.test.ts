import { buildForecastHour, buildSampleLocation } from '../../../test/fixtures/buildForecast';
import type { ForecastHour } from '../../types/weather';
import { findWorstHazard } from '../findWorstHazard';

describe('findWorstHazard', () => {
  function findInHours(...hours: Partial<ForecastHour>[]) {
    return findWorstHazard(
      hours.map((overrides, pointIndex) => ({
        location: buildSampleLocation({ pointIndex }),
        arrivalMs: 0,
        hour: buildForecastHour(overrides),
      })),
    );
  }

  it.each([
    ['thunder', { symbol: 'snow' }, { symbol: 'thunder' }],
    ['snow', { symbol: 'rain' }, { symbol: 'snow' }],
    ['rain', { tempC: -5 }, { symbol: 'drizzle' }],
    ['frost', { windMs: 20 }, { tempC: 0 }],
    ['wind', { symbol: 'fog' }, { windMs: 10.8 }],
  ] as const)('ranks %s above %j', (expectedKind, milderHour, worseHour) => {
    expect(findInHours(milderHour, worseHour)?.kind).toBe(expectedKind);
  });

  it('reports where the hazard first occurs', () => {
    expect(findInHours({}, { symbol: 'rain' }, { symbol: 'rain' })?.location.pointIndex).toBe(1);
  });

  it('finds nothing just inside the limits', () => {
    expect(findInHours({ tempC: 0.1, windMs: 10.7 })).toBeNull();
  });
});
