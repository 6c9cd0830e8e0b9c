import { least } from 'd3-array';
import { HOUR_MS } from '../constants/time';
import { computeDistanceM } from '../geometry/distance';
import type { Coordinate } from '../types/geometry';
import type { ForecastHour, WeatherSample } from '../types/weather';
import type { SampleLocation } from './listSampleLocations';
import { getArrivalMs, type Schedule } from './schedule';

/** A sample is not representative of a coordinate further away than this. */
const MAX_SAMPLE_OFFSET_M = 10_000;

export interface LocationForecast {
  location: SampleLocation;
  /** null without a start time. */
  arrivalMs: number | null;
  /** null when the location has no sample, or its series lacks the hour. */
  hour: ForecastHour | null;
}

/** Picks the hour of arrival from the sample's series, or without a schedule the next hour. */
export function getLocationForecast(
  location: SampleLocation,
  sample: WeatherSample | null,
  schedule: Schedule | null,
  nowMs: number,
): LocationForecast {
  const hours = sample?.forecastHours ?? [];
  if (!schedule) {
    const nextHour = hours.find(hour => Date.parse(hour.forecastTime) > nowMs);
    return { location, arrivalMs: null, hour: nextHour ?? null };
  }
  const arrivalMs = getArrivalMs(schedule, location.distanceM);
  return { location, arrivalMs, hour: findForecastHour(hours, arrivalMs) };
}

/** Returns the forecast for timeMs of the sample nearest to coordinate, if one is near enough. */
export function findNearbyForecast(
  samples: WeatherSample[],
  coordinate: Coordinate,
  timeMs: number,
): ForecastHour | null {
  const nearest = least(samples, sample => computeDistanceM(sample, coordinate));
  return nearest && computeDistanceM(nearest, coordinate) <= MAX_SAMPLE_OFFSET_M
    ? findForecastHour(nearest.forecastHours, timeMs)
    : null;
}

/** Returns the hour within 30 minutes of timeMs. ISO times in UTC compare as text. */
function findForecastHour(hours: ForecastHour[], timeMs: number): ForecastHour | null {
  const earliestTime = new Date(timeMs - HOUR_MS / 2).toISOString();
  const hour = hours.find(({ forecastTime }) => forecastTime > earliestTime);
  return hour && Math.abs(Date.parse(hour.forecastTime) - timeMs) <= HOUR_MS / 2 ? hour : null;
}
