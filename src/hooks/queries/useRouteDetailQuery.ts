import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';
import { loadRouteDetail } from '../../services/loadRoutes';
import type { RouteDetail } from '../../types/route';

export function getRouteDetailQueryKey(routeId: string): QueryKey {
  return ['routeDetail', routeId];
}

export function useRouteDetailQuery(routeId: string): UseQueryResult<RouteDetail | null> {
  const adapters = useAdapters();
  return useQuery({
    queryKey: getRouteDetailQueryKey(routeId),
    queryFn: () => loadRouteDetail(adapters, routeId),
  });
}
