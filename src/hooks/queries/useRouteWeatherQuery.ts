import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { listSampleLocations } from '../../planning/listSampleLocations';
import { loadRouteWeather, type RouteWeather } from '../../services/weather/loadRouteWeather';
import type { RouteDetail } from '../../types/route';

/** The data is null while Weather is off, and nothing can start a request then. */
export function useRouteWeatherQuery(
  { route, path, waypoints }: RouteDetail,
  isOn: boolean,
  isConnected: boolean,
): UseQueryResult<RouteWeather | null> {
  const adapters = useAdapters();
  const locations = useMemo(() => listSampleLocations(path, waypoints), [path, waypoints]);
  return useQuery({
    // A new key aborts the running load and starts another, which also retries on reconnection.
    queryKey: ['weather', route.id, locations, isOn, isConnected],
    queryFn: ({ signal }) =>
      isOn
        ? loadRouteWeather(adapters, { routeId: route.id, locations, isConnected, signal })
        : null,
    placeholderData: previous => (previous?.locations === locations ? previous : undefined),
  });
}
