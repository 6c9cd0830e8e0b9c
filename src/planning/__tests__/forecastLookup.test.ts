import {
  buildForecastDay,
  buildForecastHour,
  buildSampleLocation,
} from '../../../test/fixtures/buildForecast';
import { offsetCoordinate } from '../../../test/fixtures/buildSegments';
import type { ForecastHour, WeatherSample } from '../../types/weather';
import { findWorstHazard } from '../findWorstHazard';
import { findNearbyForecast, getLocationForecast } from '../forecastLookup';
import { getRelativeWind } from '../getRelativeWind';

/** 10 km in 4 hours. */
const TIMELINE = {
  distancesM: Float64Array.of(0, 10_000),
  elapsedS: Float64Array.of(0, 14_400),
  durationS: 14_400,
};
const HALFWAY = buildSampleLocation({ distanceM: 5000 });

function parseTime(time: string) {
  return Date.parse(`2027-06-12T${time}Z`);
}

function buildSample(forecastHours = buildForecastDay(), northM = 0): WeatherSample {
  return {
    ...offsetCoordinate(northM),
    pointIndex: 0,
    fetchedAt: '',
    expiresAt: '',
    forecastHours,
  };
}

function getHalfwayHour(startTime: string, sample = buildSample()) {
  const schedule = { startMs: parseTime(startTime), timeline: TIMELINE };
  return getLocationForecast(HALFWAY, sample, schedule, parseTime('00:00')).hour;
}

describe('getLocationForecast', () => {
  it('uses the next full hour without a start time', () => {
    expect(getLocationForecast(HALFWAY, buildSample(), null, parseTime('09:05')).hour?.tempC).toBe(
      10,
    );
  });

  it.each([
    ['09:15', 11],
    ['09:45', 12],
  ])('uses the hour nearest to the arrival for a start at %s', (startTime, expectedHour) => {
    expect(getHalfwayHour(startTime)?.tempC).toBe(expectedHour);
  });

  it('has no hour for an arrival after the series ends', () => {
    expect(getHalfwayHour('22:00')).toBeNull();
  });

  it('has no hour for an arrival in a gap of the series', () => {
    expect(
      getHalfwayHour('09:00', buildSample(buildForecastDay().filter(hour => hour.tempC !== 11))),
    ).toBeNull();
  });
});

describe('findNearbyForecast', () => {
  const samples = [buildSample(), buildSample(buildForecastDay({ symbol: 'fog' }), 4000)];

  it('reads the nearest sample at the given time', () => {
    expect(findNearbyForecast(samples, offsetCoordinate(3000), parseTime('14:00'))).toMatchObject({
      symbol: 'fog',
      tempC: 14,
    });
  });

  it('ignores samples more than 10 km away', () => {
    expect(findNearbyForecast(samples, offsetCoordinate(14_100), parseTime('14:00'))).toBeNull();
  });
});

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

describe('getRelativeWind', () => {
  it.each([
    [0, 0, 'headwind'],
    [350, 20, 'headwind'],
    [270, 0, 'crosswind'],
    [90, 0, 'crosswind'],
    [270, 90, 'tailwind'],
    [10, 200, 'tailwind'],
  ])(
    'classifies wind from %d° on a heading of %d° as %s',
    (windDirectionDeg, headingDeg, expectedWind) => {
      expect(getRelativeWind(windDirectionDeg, headingDeg)).toBe(expectedWind);
    },
  );
});
