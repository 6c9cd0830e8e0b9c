import type { Coordinate } from '../types/geometry';
import type { ForecastHour } from '../types/weather';

export interface WeatherSource {
  /** Returns the hourly series in time order. Rejects with WeatherTimeoutError on a timeout. */
  fetchForecast(coordinate: Coordinate): Promise<ForecastHour[]>;
}

export class WeatherTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The forecast request exceeded timeoutMs (${timeoutMs})`);
    this.name = 'WeatherTimeoutError';
  }
}
