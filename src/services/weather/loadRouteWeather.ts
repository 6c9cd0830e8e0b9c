import { MINUTE_MS } from '../../constants/time';
import { replaceWeatherSamples, selectWeatherSamples } from '../../database/weatherRepository';
import type { SampleLocation } from '../../planning/listSampleLocations';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { WeatherSource } from '../../platform/WeatherSource';
import type { Coordinate } from '../../types/geometry';
import type { WeatherSample } from '../../types/weather';
import { throwIfAborted } from '../../utils/CancellationError';
import { fetchForecasts } from './fetchForecasts';

const CACHE_DURATION_MS = 30 * MINUTE_MS;
/** About 100 m. Nothing more precise leaves the phone. */
const COORDINATE_DECIMALS = 3;

type FetchedSample = Omit<WeatherSample, 'pointIndex'>;

interface WeatherRequest {
  routeId: string;
  locations: SampleLocation[];
  isConnected: boolean;
  signal: AbortSignal;
}

export interface RouteWeather {
  locations: SampleLocation[];
  /** One entry for each location. After a failed request it is the expired sample, or null. */
  samples: (WeatherSample | null)[];
  hasCacheWriteFailed: boolean;
}

/** Reads the cache and, when connected, requests the samples that are missing or expired. */
export async function loadRouteWeather(
  { database, weatherSource }: Pick<PlatformAdapters, 'database' | 'weatherSource'>,
  { routeId, locations, isConnected, signal }: WeatherRequest,
): Promise<RouteWeather> {
  const coordinates = locations.map(roundCoordinate);
  const cachedSamples = await selectWeatherSamples(database, routeId);
  const freshSamples = cachedSamples.filter(sample => !isExpired(sample, Date.now()));
  const missingCoordinates = coordinates
    .filter(coordinate => findAtCoordinate(coordinates, coordinate) === coordinate)
    .filter(coordinate => !findAtCoordinate(freshSamples, coordinate));
  const fetchedSamples = isConnected
    ? await fetchSamples(weatherSource, missingCoordinates, signal)
    : [];
  throwIfAborted(signal);

  const samples = locations.map(({ pointIndex }, index) => {
    const sample = findAtCoordinate([...fetchedSamples, ...cachedSamples], coordinates[index]);
    return sample ? { ...sample, pointIndex } : null;
  });
  try {
    if (fetchedSamples.length > 0) {
      const rows = samples.filter(sample => sample !== null);
      await database.transaction(transaction => replaceWeatherSamples(transaction, routeId, rows));
    }
    return { locations, samples, hasCacheWriteFailed: false };
  } catch {
    return { locations, samples, hasCacheWriteFailed: true };
  }
}

export function isExpired(sample: WeatherSample, nowMs: number): boolean {
  return Date.parse(sample.expiresAt) <= nowMs;
}

async function fetchSamples(
  source: WeatherSource,
  coordinates: Coordinate[],
  signal: AbortSignal,
): Promise<FetchedSample[]> {
  const forecasts = await fetchForecasts(source, coordinates, signal);
  const nowMs = Date.now();
  const fetchedAt = new Date(nowMs).toISOString();
  const expiresAt = new Date(nowMs + CACHE_DURATION_MS).toISOString();
  return forecasts.flatMap((forecastHours, index) =>
    forecastHours ? [{ ...coordinates[index], fetchedAt, expiresAt, forecastHours }] : [],
  );
}

function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}

/** Returns the first item at exactly this coordinate. */
function findAtCoordinate<Item extends Coordinate>(
  items: Item[],
  { lat, lon }: Coordinate,
): Item | undefined {
  return items.find(item => item.lat === lat && item.lon === lon);
}
