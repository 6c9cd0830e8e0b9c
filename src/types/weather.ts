import type { Coordinate } from './geometry';

export type WeatherSymbol =
  'clear' | 'partly_cloudy' | 'cloudy' | 'fog' | 'drizzle' | 'rain' | 'snow' | 'thunder';

/** The forecast for one hour at one coordinate. */
export interface ForecastHour {
  forecastTime: string;
  tempC: number;
  windMs: number;
  /** The direction that the wind comes from, clockwise from north. */
  windDirectionDeg: number | null;
  precipMm: number | null;
  symbol: WeatherSymbol;
  isDay: boolean;
}

/** The cached hourly series of one sample location. lat and lon are rounded as in its request. */
export interface WeatherSample extends Coordinate {
  pointIndex: number;
  fetchedAt: string;
  expiresAt: string;
  forecastHours: ForecastHour[];
}
