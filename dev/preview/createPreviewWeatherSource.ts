import { createOpenMeteoSource } from '../../src/platform/openMeteo/createOpenMeteoSource';
import type { WeatherSource } from '../../src/platform/WeatherSource';
import { FakeWeatherSource } from '../standIns/FakeWeatherSource';

const RESPONSE_DELAY_MS = 120;
const TIMEOUT_DELAY_MS = 10_000;

/** mode is the value of the preview's `weather` query parameter. */
export function createPreviewWeatherSource(mode: string | null): WeatherSource {
  if (mode === 'live') {
    return createOpenMeteoSource();
  }
  const source = new FakeWeatherSource(mode === 'timeout' || mode === 'error' ? mode : 'samples');
  const delayMs = mode === 'timeout' ? TIMEOUT_DELAY_MS : RESPONSE_DELAY_MS;
  return {
    async fetchForecast(coordinate) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
      return source.fetchForecast(coordinate);
    },
  };
}
