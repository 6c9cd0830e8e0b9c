import { skipToken, useQuery } from '@tanstack/react-query';
import { buildItinerary, type Itinerary } from '../../planning/buildItinerary';
import type { RouteDetail } from '../../types/route';
import { useWaypointPasses } from '../queries/useWaypointPasses';

/** Returns undefined while the itinerary is computed. */
export function useItinerary(detail: RouteDetail): Itinerary | undefined {
  const { route, path, waypoints } = detail;
  const passes = useWaypointPasses(detail);
  return useQuery({
    queryKey: ['itinerary', route.id, route.editVersion],
    queryFn: passes ? () => buildItinerary(path, waypoints, passes) : skipToken,
    throwOnError: true,
  }).data;
}
