import { WeatherTimeoutError, type WeatherSource } from '../../src/platform/WeatherSource';
import type { ForecastHour } from '../../src/types/weather';

export class FakeWeatherSource implements WeatherSource {
  constructor(public mode: 'timeout' | 'error' = 'error') {}

  async fetchForecast(): Promise<ForecastHour[]> {
    throw this.mode === 'timeout' ? new WeatherTimeoutError(0) : new Error('mode is "error"');
  }
}
