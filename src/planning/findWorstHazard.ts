import type { ForecastHour } from '../types/weather';
import type { LocationForecast } from './forecastLookup';
import type { SampleLocation } from './listSampleLocations';

/** The lower limit of Beaufort force 6. */
const STRONG_WIND_MS = 10.8;

export type HazardKind = 'thunder' | 'snow' | 'rain' | 'frost' | 'wind';

/** The worst comes first. */
const HAZARD_RULES: { kind: HazardKind; isPresent: (hour: ForecastHour) => boolean }[] = [
  { kind: 'thunder', isPresent: hour => hour.symbol === 'thunder' },
  { kind: 'snow', isPresent: hour => hour.symbol === 'snow' },
  { kind: 'rain', isPresent: hour => hour.symbol === 'rain' },
  { kind: 'rain', isPresent: hour => hour.symbol === 'drizzle' },
  { kind: 'frost', isPresent: hour => hour.tempC <= 0 },
  { kind: 'wind', isPresent: hour => hour.windMs >= STRONG_WIND_MS },
];

interface Hazard {
  kind: HazardKind;
  location: SampleLocation;
}

/** Returns the worst kind of weather in the forecasts, where it first occurs. */
export function findWorstHazard(forecasts: LocationForecast[]): Hazard | null {
  for (const { kind, isPresent } of HAZARD_RULES) {
    const forecast = forecasts.find(({ hour }) => hour && isPresent(hour));
    if (forecast) {
      return { kind, location: forecast.location };
    }
  }
  return null;
}
