import { min } from 'd3-array';
import { useState } from 'react';
import { getLocationForecast, type LocationForecast } from '../../planning/forecastLookup';
import { isExpired } from '../../services/weather/loadRouteWeather';
import type { RouteDetail } from '../../types/route';
import type { WeatherSample } from '../../types/weather';
import type { RoutePlan } from '../plan/useRoutePlan';
import { useRouteWeatherQuery } from '../queries/useRouteWeatherQuery';
import { useIsConnected } from './useIsConnected';

/** `cached` means that the phone is offline or a sample has expired. */
type WeatherStatus =
  'off' | 'noLocations' | 'loading' | 'unavailable' | 'cached' | 'partial' | 'fresh';

export interface RouteWeatherState {
  status: WeatherStatus;
  /** One entry for each sample location; empty unless there is a sample to show. */
  forecasts: LocationForecast[];
  samples: WeatherSample[];
  /** When the oldest sample was fetched. */
  updatedMs: number;
  isFetching: boolean;
  hasCacheWriteFailed: boolean;
  setIsOn: (isOn: boolean) => void;
  retry: () => void;
}

/** Holds the Weather overlay, which is off whenever a route opens. */
export function useRouteWeather(
  detail: RouteDetail,
  { schedule, nowMs }: RoutePlan,
): RouteWeatherState {
  const [isOn, setIsOn] = useState(false);
  const isConnected = useIsConnected();
  const { data, isFetching, refetch } = useRouteWeatherQuery(detail, isOn, isConnected);
  const weather = isOn && data?.samples.some(Boolean) ? data : null;
  const samples = weather?.samples.filter(sample => sample !== null) ?? [];

  function getStatus(): WeatherStatus {
    if (!isOn) {
      return 'off';
    }
    if (data?.locations.length === 0) {
      return 'noLocations';
    }
    if (!weather) {
      return isFetching ? 'loading' : 'unavailable';
    }
    if (!isConnected || samples.some(sample => isExpired(sample, nowMs))) {
      return 'cached';
    }
    return samples.length < weather.locations.length ? 'partial' : 'fresh';
  }

  return {
    status: getStatus(),
    forecasts:
      weather?.locations.map((location, index) =>
        getLocationForecast(location, weather.samples[index], schedule, nowMs),
      ) ?? [],
    samples,
    updatedMs: min(samples, sample => Date.parse(sample.fetchedAt)) ?? nowMs,
    isFetching,
    hasCacheWriteFailed: weather?.hasCacheWriteFailed ?? false,
    setIsOn,
    retry: () => refetch({ cancelRefetch: false }),
  };
}
