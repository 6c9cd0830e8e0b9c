import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Viewport } from '../../map/mercator';
import { placeWaypoints, type WaypointPlacement } from '../../map/waypointPlacement';
import type { Waypoint } from '../../types/route';
import { getObjectId } from './getObjectId';

const NO_PLACEMENTS: WaypointPlacement[] = [];

export function useWaypointPlacements(
  waypoints: Waypoint[],
  viewport: Viewport,
  selectedWaypointId: string | null,
): WaypointPlacement[] {
  const { data = NO_PLACEMENTS } = useQuery({
    queryKey: ['waypointPlacements', getObjectId(waypoints), viewport, selectedWaypointId],
    queryFn: () => placeWaypoints(waypoints, viewport, selectedWaypointId),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return data;
}
