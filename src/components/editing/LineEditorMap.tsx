import { useState, type ReactElement } from 'react';
import { computeDistanceM, computeHaversineM } from '../../geometry/distance';
import { isLoop } from '../../geometry/pathLookup';
import { getCoordinate, getLastCoordinate } from '../../geometry/points';
import { snapToPath, type SnapOptions } from '../../geometry/snapToPath';
import type { LineHandle } from '../../hooks/editing/LineHandle';
import type { LineOptions } from '../../hooks/map/useLineSources';
import type { EdgePadding, MapMarker } from '../../map/MapViewProps';
import type { Coordinate } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';
import { RouteMap } from '../map/RouteMap';
import { MapHandle, RAISED_HANDLE_EXTENT } from './MapHandle';

/** Two discs overlap on a fitted map when they are within this fraction of the route's diagonal. */
const OVERLAP_FRACTION = 0.06;

export interface LineEditorMapProps extends LineOptions {
  handles: LineHandle[];
  showsWaypoints?: boolean;
  showsArrows?: boolean;
  insets: Partial<EdgePadding>;
}

/** The route with draggable handles on its line. A tap moves a handle that is the only one. */
export function LineEditorMap({ handles, ...mapProps }: LineEditorMapProps): ReactElement {
  const { detail } = mapProps;
  const { path } = detail;
  // The overlap is held for the duration of a drag, so the disc stays under the finger.
  const [hadOverlapAtDragStart, setHadOverlapAtDragStart] = useState<boolean | null>(null);
  const hasOverlap = hadOverlapAtDragStart ?? doHandlesOverlap(detail, handles);
  const isSingleHandle = handles.length === 1;
  // The box stays at the route's end, so that a drag does not move the camera.
  const raisedFinishBox = { coordinate: getLastCoordinate(path), extent: RAISED_HANDLE_EXTENT };

  function snapHandle(
    handle: LineHandle,
    target: Coordinate,
    gesture: SnapOptions['gesture'],
  ): void {
    const { pointIndex: currentIndex, wrapsAround } = handle;
    handle.moveTo(snapToPath(path, target, { currentIndex, gesture, wrapsAround }));
  }

  const markers = handles.map((handle): MapMarker => {
    const isRaised = hasOverlap && handle.kind === 'finish';
    return {
      id: `handle-${handle.kind}`,
      coordinate: getCoordinate(path, handle.pointIndex),
      anchor: isRaised ? 'bottom' : 'center',
      zIndex: isRaised ? 0 : 1,
      view: <MapHandle path={path} handle={handle} isRaised={isRaised} />,
      onDrag: coordinate => {
        setHadOverlapAtDragStart(hasOverlap);
        snapHandle(handle, coordinate, 'drag');
      },
      onDragEnd: () => setHadOverlapAtDragStart(null),
    };
  });

  return (
    <RouteMap
      {...mapProps}
      // A later marker takes the touch, and the raised finish's stem lies behind the start.
      markers={markers.reverse()}
      reservedBoxes={!isSingleHandle && isLoop(path) ? [raisedFinishBox] : []}
      showsEndpoints={false}
      onPress={isSingleHandle ? coordinate => snapHandle(handles[0], coordinate, 'tap') : undefined}
    />
  );
}

function doHandlesOverlap({ route, path }: RouteDetail, handles: LineHandle[]): boolean {
  if (handles.length < 2) {
    return false;
  }
  const [first, second] = handles.map(handle => getCoordinate(path, handle.pointIndex));
  const { minLat, minLon, maxLat, maxLon } = route.bounds;
  const diagonalM = computeHaversineM(minLat, minLon, maxLat, maxLon);
  return computeDistanceM(first, second) < OVERLAP_FRACTION * diagonalM;
}
