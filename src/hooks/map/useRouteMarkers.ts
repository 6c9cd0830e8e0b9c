import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  buildEndpointMarkers,
  buildWaypointMarkers,
  MARKER_Z_INDEXES,
} from '../../components/map/routeMarkers';
import type { MapMarker } from '../../map/MapViewProps';
import type { Viewport } from '../../map/mercator';
import { placeWaypoints } from '../../map/waypointPlacement';
import type { RoutePath } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { getObjectId } from '../../utils/getObjectId';
import { useDraggedMarkers } from './useDraggedMarkers';

export interface MarkerOptions {
  /** Drawn above the route's own markers. They can be draggable. */
  markers?: MapMarker[];
  /** Returns markers that depend on the viewport. They are drawn below the route's own. */
  buildMarkers?: (viewport: Viewport) => MapMarker[];
  showsEndpoints?: boolean;
  selectedWaypointId?: string | null;
  onWaypointPress?: (waypoint: Waypoint) => void;
}

/** Returns every marker on the map. Each draggable one has onDrag. */
export function useRouteMarkers(
  {
    markers = [],
    buildMarkers,
    showsEndpoints = true,
    selectedWaypointId = null,
    onWaypointPress,
  }: MarkerOptions,
  path: RoutePath,
  waypoints: Waypoint[],
  viewport: Viewport,
): MapMarker[] {
  const { data: placements } = useQuery({
    queryKey: ['waypointPlacements', getObjectId(waypoints), viewport, selectedWaypointId],
    queryFn: () => placeWaypoints(waypoints, viewport, selectedWaypointId),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const routeMarkers = useMemo(
    () => [
      ...(showsEndpoints ? buildEndpointMarkers(path) : []),
      ...buildWaypointMarkers(placements ?? [], selectedWaypointId, onWaypointPress),
    ],
    [showsEndpoints, path, placements, selectedWaypointId, onWaypointPress],
  );
  const extraMarkers = useDraggedMarkers(markers).map(marker => ({
    ...marker,
    zIndex: MARKER_Z_INDEXES.extra + (marker.zIndex ?? 0),
  }));

  return [...(buildMarkers?.(viewport) ?? []), ...routeMarkers, ...extraMarkers];
}
