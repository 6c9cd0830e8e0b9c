import type { Coordinate } from '../types/geometry';
import type { ForecastHour } from '../types/weather';

export interface WeatherSource {
  /**
   * Returns the hourly series in time order, never empty. Rejects with WeatherTimeoutError on a
   * timeout. Aborting `signal` ends the request.
   */
  fetchForecast(coordinate: Coordinate, signal: AbortSignal): Promise<ForecastHour[]>;
}

export class WeatherTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The forecast request exceeded timeoutMs (${timeoutMs})`);
    this.name = 'WeatherTimeoutError';
  }
}
