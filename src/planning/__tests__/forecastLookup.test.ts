import {
  buildForecastDay,
  buildSampleLocation,
  buildWeatherSample,
} from '../../../test/fixtures/buildForecast';
import { offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { findNearbyForecast, getLocationForecast } from '../forecastLookup';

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

function getHalfwayHour(startTime: string, sample = buildWeatherSample()) {
  const startMs = parseTime(startTime);
  const schedule = { startMs, timeline: TIMELINE, legs: [{ startMs, startM: 0, endM: 10_000 }] };
  return getLocationForecast(HALFWAY, sample, schedule, parseTime('00:00')).hour;
}

describe('getLocationForecast', () => {
  it('uses the next full hour without a start time', () => {
    expect(
      getLocationForecast(HALFWAY, buildWeatherSample(), null, parseTime('09:05')).hour?.tempC,
    ).toBe(10);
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
    const forecastHours = buildForecastDay().filter(hour => hour.tempC !== 11);

    expect(getHalfwayHour('09:00', buildWeatherSample({ forecastHours }))).toBeNull();
  });
});

describe('findNearbyForecast', () => {
  const samples = [
    buildWeatherSample(),
    buildWeatherSample({
      ...offsetCoordinate(4000),
      forecastHours: buildForecastDay({ symbol: 'fog' }),
    }),
  ];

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
