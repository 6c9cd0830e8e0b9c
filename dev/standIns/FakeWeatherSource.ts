import { getPosition } from 'suncalc';
import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { WeatherTimeoutError, type WeatherSource } from '../../src/platform/WeatherSource';
import type { Coordinate } from '../../src/types/geometry';
import type { ForecastHour } from '../../src/types/weather';

const HOUR_COUNT = 7 * 24;
const HOURS_PER_CONDITION = 3;

/** A front that passes through: each coordinate cycles through it from its own position. */
const CONDITIONS = [
  { symbol: 'clear', tempC: 17, windMs: 2.2, precipMm: 0 },
  { symbol: 'clear', tempC: 18, windMs: 2.5, precipMm: 0 },
  { symbol: 'partly_cloudy', tempC: 16, windMs: 3.1, precipMm: 0 },
  { symbol: 'partly_cloudy', tempC: 14, windMs: 3.9, precipMm: 0 },
  { symbol: 'cloudy', tempC: 13, windMs: 4.4, precipMm: 0 },
  { symbol: 'rain', tempC: 9, windMs: 7.5, precipMm: 1.8 },
  { symbol: 'drizzle', tempC: 11, windMs: 5, precipMm: 0.3 },
  { symbol: 'cloudy', tempC: 12, windMs: 3.6, precipMm: 0 },
  { symbol: 'partly_cloudy', tempC: 15, windMs: 2.8, precipMm: 0 },
] as const;

/** Gives a week of forecasts that depend only on the coordinate and the hour, or fails. */
export class FakeWeatherSource implements WeatherSource {
  readonly requestedCoordinates: Coordinate[] = [];

  constructor(public mode: 'samples' | 'timeout' | 'error' = 'samples') {}

  async fetchForecast(coordinate: Coordinate): Promise<ForecastHour[]> {
    this.requestedCoordinates.push(coordinate);
    if (this.mode !== 'samples') {
      throw this.mode === 'timeout' ? new WeatherTimeoutError(0) : new Error('mode is "error"');
    }
    const midnightMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
    return Array.from({ length: HOUR_COUNT }, (_, index) =>
      buildForecastHour(coordinate, midnightMs + index * HOUR_MS),
    );
  }
}

function buildForecastHour({ lat, lon }: Coordinate, timeMs: number): ForecastHour {
  const phase = timeMs / HOUR_MS / HOURS_PER_CONDITION + (lat + 90) * 20 + (lon + 180) * 12;
  const condition = CONDITIONS[Math.floor(phase) % CONDITIONS.length];
  const sunAltitudeDeg = getPosition(new Date(timeMs), lat, lon).altitude;
  return {
    ...condition,
    forecastTime: new Date(timeMs).toISOString(),
    tempC: condition.tempC + Math.round(sunAltitudeDeg) / 10,
    windDirectionDeg: Math.round(240 + 40 * Math.sin(phase)),
    isDay: sunAltitudeDeg > 0,
  };
}
