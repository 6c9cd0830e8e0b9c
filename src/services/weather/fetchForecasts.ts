import pLimit from 'p-limit';
import { WeatherTimeoutError, type WeatherSource } from '../../platform/WeatherSource';
import type { Coordinate } from '../../types/geometry';
import type { ForecastHour } from '../../types/weather';

/** Open-Meteo answers 429 to more than five requests at a time from one address. */
const MAX_CONCURRENT_REQUESTS = 3;

/**
 * Returns the series of each coordinate, or null where its request failed. No request starts
 * after a timeout or once signal is aborted.
 */
export function fetchForecasts(
  source: WeatherSource,
  coordinates: Coordinate[],
  signal: AbortSignal,
): Promise<(ForecastHour[] | null)[]> {
  let hasTimedOut = false;
  return pLimit(MAX_CONCURRENT_REQUESTS).map(coordinates, async coordinate => {
    if (hasTimedOut || signal.aborted) {
      return null;
    }
    try {
      return await source.fetchForecast(coordinate, signal);
    } catch (error) {
      hasTimedOut ||= error instanceof WeatherTimeoutError;
      return null;
    }
  });
}
