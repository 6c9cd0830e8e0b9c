import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { useAdapters } from '../../context/AdaptersContext';
import { useSettings } from '../../context/SettingsContext';
import { useLineSources, type LineOptions } from '../../hooks/map/useLineSources';
import { usePointSources } from '../../hooks/map/usePointSources';
import { useRouteCamera } from '../../hooks/map/useRouteCamera';
import { useRouteMarkers, type MarkerOptions } from '../../hooks/map/useRouteMarkers';
import { useTileError } from '../../hooks/map/useTileError';
import { useIsSlow } from '../../hooks/useIsSlow';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { EdgePadding } from '../../map/MapViewProps';
import type { MarkerBox } from '../../map/markerBoxes';
import { wrapCoordinate } from '../../map/mercator';
import { findPressedWaypoint, listPinBoxes } from '../../map/waypointPlacement';
import type { Bounds, Coordinate } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { CARD_ROW_HEIGHT, MapControls } from './MapControls';
import { MarkerDragTarget } from './MarkerDragTarget';

const CAMERA_DURATION_MS = 250;
const NO_WAYPOINTS: Waypoint[] = [];

interface RouteMapProps extends LineOptions, MarkerOptions {
  /** The edges that sheets, panels and chips cover. The route and the controls stay inside. */
  insets?: Partial<EdgePadding>;
  showsWaypoints?: boolean;
  showsArrows?: boolean;
  showsLegend?: boolean;
  cursor?: SharedValue<Coordinate | null>;
  /** The camera fits these bounds in place of the route's, whenever their values change. */
  focus?: Bounds | null;
  /** A fit leaves room for these, besides the pins and overlayMarkers. */
  reservedBoxes?: MarkerBox[];
  onFitRoute?: () => void;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
}

/** The map of one route. It fills its parent. */
export function RouteMap(props: RouteMapProps): ReactElement {
  const { styleId, lineColoring = 'plain', showsWaypoints = true, showsArrows = true } = props;
  const { cursor, focus = null, onFitRoute, onWaypointPress, onPress, onLongPress } = props;
  const legend = props.showsLegend ? lineColoring : 'plain';
  const { route, path } = props.detail;
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.insets ?? {};
  const insets = { top, right, bottom, left };
  const waypoints = showsWaypoints ? props.detail.waypoints : NO_WAYPOINTS;

  const { MapView } = useAdapters();
  const { units } = useSettings();
  const isMotionReduced = useReducedMotion();
  const { hasTileError, handleTileError, clearTileError } = useTileError(styleId);
  const cardCount = [legend !== 'plain', hasTileError].filter(Boolean).length;
  const cardsHeight = cardCount * CARD_ROW_HEIGHT;
  const [size, handleLayout] = useLayoutSize(useWindowDimensions());
  const { overlayMarkers = [], reservedBoxes = [] } = props;
  const markerBoxes = [...listPinBoxes(waypoints), ...overlayMarkers, ...reservedBoxes];
  const { camera, targetCamera, fitRoute, handleGestureStart, handleCameraChange } = useRouteCamera(
    { bounds: route.bounds, markerBoxes, focus, size, insets, cardsHeight },
  );
  const viewport = { ...camera, ...size };
  const zoomLevel = Math.floor(camera.zoom);
  const { lineSources, isBuildingLines } = useLineSources(props, zoomLevel);
  const isDrawing = useIsSlow(isBuildingLines);
  const pointSources = usePointSources(showsArrows ? path : null, waypoints, zoomLevel);
  const markers = useRouteMarkers(props, path, waypoints, viewport, top + cardsHeight);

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
        markers={markers}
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
        legend={legend}
        stats={route.stats}
        camera={camera}
        insets={insets}
        isDrawing={isDrawing}
        hasTileError={hasTileError}
        onFitRoute={() => {
          fitRoute();
          onFitRoute?.();
        }}
      />
      {markers
        .filter(marker => marker.onDrag)
        .map(marker => (
          <MarkerDragTarget key={marker.id} marker={marker} viewport={viewport} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android draws markers beyond the map's edges unless an ancestor clips them.
  map: { flex: 1, overflow: 'hidden' },
});
