import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  buildEndpointMarkers,
  buildWaypointMarkers,
  MARKER_Z_INDEXES,
} from '../../components/map/routeMarkers';
import type { MapMarker } from '../../map/MapViewProps';
import { omitOverlappingBoxes, projectBox, type OverlayMarker } from '../../map/markerBoxes';
import type { Viewport } from '../../map/mercator';
import { placeWaypoints } from '../../map/waypointPlacement';
import type { RoutePath } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { getObjectId } from '../../utils/getObjectId';
import { useDraggedMarkers } from './useDraggedMarkers';

export interface MarkerOptions {
  /** Drawn above the route's own markers. They can be draggable. */
  markers?: MapMarker[];
  /** A fit leaves room for them, and no pin or label is placed over one. */
  overlayMarkers?: OverlayMarker[];
  showsEndpoints?: boolean;
  selectedWaypointId?: string | null;
  onWaypointPress?: (waypoint: Waypoint) => void;
}

/**
 * Returns every marker on the map. Each draggable one has onDrag. No pin or label is placed under
 * the controls in the top headerHeight points.
 */
export function useRouteMarkers(
  {
    markers = [],
    overlayMarkers = [],
    showsEndpoints = true,
    selectedWaypointId = null,
    onWaypointPress,
  }: MarkerOptions,
  path: RoutePath,
  waypoints: Waypoint[],
  viewport: Viewport,
  headerHeight: number,
): MapMarker[] {
  const visibleOverlayMarkers = omitOverlappingBoxes(overlayMarkers, viewport);
  const halfWidth = viewport.width / 2;
  const halfHeight = headerHeight / 2;
  const obstacles = [
    { x: halfWidth, y: halfHeight, halfWidth, halfHeight },
    ...visibleOverlayMarkers.map(marker => projectBox(marker, viewport)),
  ];
  const { data: placements } = useQuery({
    queryKey: [
      'waypointPlacements',
      getObjectId(waypoints),
      viewport,
      selectedWaypointId,
      obstacles,
    ],
    queryFn: () => placeWaypoints(waypoints, viewport, selectedWaypointId, obstacles),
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

  return [...visibleOverlayMarkers, ...routeMarkers, ...extraMarkers];
}
