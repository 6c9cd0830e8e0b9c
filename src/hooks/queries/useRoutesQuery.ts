import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';
import { loadRoutes } from '../../services/loadRoutes';
import type { Route } from '../../types/route';

export const ROUTES_QUERY_KEY = ['routes'];

export function useRoutesQuery(): UseQueryResult<Route[]> {
  const adapters = useAdapters();
  return useQuery({ queryKey: ROUTES_QUERY_KEY, queryFn: () => loadRoutes(adapters) });
}
