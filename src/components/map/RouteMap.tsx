import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { useAdapters } from '../../context/AdaptersContext';
import { useSettings } from '../../context/SettingsContext';
import { useDraggedMarkers } from '../../hooks/map/useDraggedMarkers';
import { useLineSources, type LineOptions } from '../../hooks/map/useLineSources';
import { useMapSize } from '../../hooks/map/useMapSize';
import { usePointSources } from '../../hooks/map/usePointSources';
import { useRouteCamera } from '../../hooks/map/useRouteCamera';
import { useTileError } from '../../hooks/map/useTileError';
import { useWaypointPlacements } from '../../hooks/map/useWaypointPlacements';
import { MAX_UNSIMPLIFIED_POINT_COUNT } from '../../map/displayLines';
import type { EdgePadding, MapMarker } from '../../map/MapViewProps';
import { wrapCoordinate } from '../../map/mercator';
import { findPressedWaypoint } from '../../map/waypointPlacement';
import type { Bounds, Coordinate } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { LEGEND_HEIGHT, MapControls } from './MapControls';
import { MarkerDragTarget } from './MarkerDragTarget';
import { buildEndpointMarkers, buildWaypointMarkers, MARKER_Z_INDEXES } from './routeMarkers';

const CAMERA_DURATION_MS = 250;
const NO_WAYPOINTS: Waypoint[] = [];

interface RouteMapProps extends LineOptions {
  /** The edges that sheets, panels and chips cover. The route and the controls stay inside. */
  insets?: Partial<EdgePadding>;
  /** Drawn above the route's own markers. */
  markers?: MapMarker[];
  showsWaypoints?: boolean;
  showsEndpoints?: boolean;
  showsArrows?: boolean;
  selectedWaypointId?: string | null;
  cursor?: SharedValue<Coordinate | null>;
  /** The camera fits these bounds in place of the route's, whenever their values change. */
  focus?: Bounds | null;
  onFitRoute?: () => void;
  onWaypointPress?: (waypoint: Waypoint) => void;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
}

/** The map of one route. It fills its parent. */
export function RouteMap({
  insets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  markers = [],
  showsWaypoints = true,
  showsEndpoints = true,
  showsArrows = true,
  selectedWaypointId = null,
  cursor,
  focus = null,
  onFitRoute,
  onWaypointPress,
  onPress,
  onLongPress,
  ...lineOptions
}: RouteMapProps): ReactElement {
  const { detail, styleId, lineColoring = 'plain' } = lineOptions;
  const { route, path } = detail;
  const { MapView } = useAdapters();
  const { units } = useSettings();
  const isMotionReduced = useReducedMotion();
  const insets = { top, right, bottom, left };
  const waypoints = showsWaypoints ? detail.waypoints : NO_WAYPOINTS;

  const { size, handleLayout } = useMapSize();
  const { camera, targetCamera, fitRoute, handleGestureStart, handleCameraChange } = useRouteCamera(
    {
      bounds: route.bounds,
      waypoints,
      focus,
      size,
      insets,
      legendHeight: lineColoring === 'plain' ? 0 : LEGEND_HEIGHT,
    },
  );
  const viewport = { ...camera, ...size };
  const { hasTileError, handleTileError, clearTileError } = useTileError(styleId);

  const zoomLevel = Math.floor(camera.zoom);
  const lineSources = useLineSources(lineOptions, zoomLevel);
  const pointSources = usePointSources(showsArrows ? path : null, waypoints, zoomLevel);

  const placements = useWaypointPlacements(waypoints, viewport, selectedWaypointId);
  const routeMarkers = useMemo(
    () => [
      ...(showsEndpoints ? buildEndpointMarkers(path) : []),
      ...buildWaypointMarkers(placements, selectedWaypointId, onWaypointPress),
    ],
    [showsEndpoints, path, placements, selectedWaypointId, onWaypointPress],
  );
  const extraMarkers = useDraggedMarkers(markers).map(marker => ({
    ...marker,
    zIndex: MARKER_Z_INDEXES.extra + (marker.zIndex ?? 0),
  }));

  async function handlePress(coordinate: Coordinate): Promise<void> {
    const waypoint =
      onWaypointPress && (await findPressedWaypoint(waypoints, viewport, coordinate));
    if (waypoint) {
      onWaypointPress(waypoint);
    } else {
      onPress?.(wrapCoordinate(coordinate));
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.map}>
      <MapView
        styleId={styleId}
        units={units}
        targetCamera={targetCamera}
        cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
        sources={[...lineSources, ...pointSources]}
        markers={[...routeMarkers, ...extraMarkers]}
        cursor={cursor}
        onPress={handlePress}
        onLongPress={coordinate => onLongPress?.(wrapCoordinate(coordinate))}
        onGestureStart={() => {
          handleGestureStart();
          clearTileError();
        }}
        onCameraChange={handleCameraChange}
        onTileError={handleTileError}
      />
      <MapControls
        styleId={styleId}
        lineColoring={lineColoring}
        stats={route.stats}
        camera={camera}
        insets={insets}
        isDrawing={lineSources.length === 0 && route.pointCount > MAX_UNSIMPLIFIED_POINT_COUNT}
        hasTileError={hasTileError}
        onFitRoute={() => {
          fitRoute();
          onFitRoute?.();
        }}
      />
      {extraMarkers.map(
        marker =>
          marker.onDrag && <MarkerDragTarget key={marker.id} marker={marker} viewport={viewport} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android draws markers beyond the map's edges unless an ancestor clips them.
  map: { flex: 1, overflow: 'hidden' },
});
