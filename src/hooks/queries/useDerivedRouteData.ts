import { useQuery } from '@tanstack/react-query';
import type { RouteDetail } from '../../types/route';

/**
 * Computes data from a route outside the render, once for each editVersion and `key`.
 * Returns undefined until the result for the current version is ready.
 */
export function useDerivedRouteData<Result>(
  { route }: RouteDetail,
  key: (string | number)[],
  compute: () => Promise<Result>,
): Result | undefined {
  const queryKey = ['derived', route.id, route.editVersion, ...key];
  return useQuery({ queryKey, queryFn: compute, throwOnError: true }).data;
}
