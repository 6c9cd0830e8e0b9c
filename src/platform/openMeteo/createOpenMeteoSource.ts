import type { Coordinate } from '../../types/geometry';
import { throwIfAborted } from '../../utils/CancellationError';
import { WeatherTimeoutError, type WeatherSource } from '../WeatherSource';
import { HOURLY_FIELDS, parseForecast } from './parseForecast';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';
const TIMEOUT_MS = 10_000;

interface OpenMeteoOptions {
  forecastUrl?: string;
  /** Covers the whole request, including its body. */
  timeoutMs?: number;
}

export function createOpenMeteoSource({
  forecastUrl = FORECAST_URL,
  timeoutMs = TIMEOUT_MS,
}: OpenMeteoOptions = {}): WeatherSource {
  return {
    async fetchForecast(coordinate, signal) {
      throwIfAborted(signal);
      // React Native has neither AbortSignal.timeout nor AbortSignal.any.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      signal.addEventListener('abort', abortRequest);
      try {
        const response = await fetch(`${forecastUrl}?${buildQuery(coordinate)}`, {
          credentials: 'omit',
          signal: controller.signal,
        });
        if (response.status !== 200) {
          throw new Error(`The forecast response has status ${response.status}, expected 200`);
        }
        return parseForecast(await response.json());
      } catch (error) {
        throwIfAborted(signal);
        throw controller.signal.aborted ? new WeatherTimeoutError(timeoutMs) : error;
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}

function buildQuery({ lat, lon }: Coordinate): string {
  return [
    `latitude=${lat}`,
    `longitude=${lon}`,
    `hourly=${HOURLY_FIELDS.join()}`,
    'wind_speed_unit=ms',
    'timezone=auto',
  ].join('&');
}
