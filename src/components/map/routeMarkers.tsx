import { isLoop } from '../../geometry/pathLookup';
import { getCoordinate, getLastCoordinate } from '../../geometry/points';
import type { MapMarker } from '../../map/MapViewProps';
import type { WaypointPlacement } from '../../map/waypointPlacement';
import type { RoutePath } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { EndpointMarker } from './EndpointMarker';
import { WaypointMarker } from './WaypointMarker';

export const MARKER_Z_INDEXES = { pin: 1, finish: 2, start: 3, selectedPin: 4, extra: 5 };

/** A loop and a single point show the start alone. */
export function buildEndpointMarkers(path: RoutePath): MapMarker[] {
  if (path.pointCount === 0) {
    return [];
  }
  const buildMarker = (kind: 'start' | 'finish'): MapMarker => ({
    id: `route-${kind}`,
    coordinate: kind === 'start' ? getCoordinate(path, 0) : getLastCoordinate(path),
    anchor: 'center',
    zIndex: MARKER_Z_INDEXES[kind],
    view: <EndpointMarker kind={kind} />,
  });
  const showsFinish = path.pointCount > 1 && !isLoop(path);
  return showsFinish ? [buildMarker('start'), buildMarker('finish')] : [buildMarker('start')];
}

export function buildWaypointMarkers(
  placements: WaypointPlacement[],
  selectedWaypointId: string | null,
  onPress?: (waypoint: Waypoint) => void,
): MapMarker[] {
  return placements.map(({ waypoint, showsLabel }) => {
    const isSelected = waypoint.id === selectedWaypointId;
    return {
      id: `waypoint-${waypoint.id}`,
      coordinate: waypoint,
      anchor: 'bottom',
      zIndex: isSelected ? MARKER_Z_INDEXES.selectedPin : MARKER_Z_INDEXES.pin,
      onPress: onPress && (() => onPress(waypoint)),
      view: (
        <WaypointMarker
          symbol={waypoint.symbol}
          label={showsLabel ? waypoint.name : undefined}
          variant={isSelected ? 'selected' : 'default'}
          role={onPress ? 'button' : 'img'}
          aria-label={waypoint.name}
        />
      ),
    };
  });
}
