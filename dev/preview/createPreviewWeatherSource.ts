import type { WeatherSource } from '../../src/platform/WeatherSource';
import { FakeWeatherSource } from '../standIns/FakeWeatherSource';

/** mode is the value of the preview's `weather` query parameter. */
export function createPreviewWeatherSource(mode: string | null): WeatherSource {
  return new FakeWeatherSource(mode === 'timeout' ? 'timeout' : 'error');
}
