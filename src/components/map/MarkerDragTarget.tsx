import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { MapMarker } from '../../map/MapViewProps';
import {
  createScreenProjection,
  translateCoordinate,
  type MapPoint,
  type Viewport,
} from '../../map/mercator';
import type { Coordinate } from '../../types/geometry';

const TARGET_SIZE = 60;
const MIN_DRAG_DISTANCE = 3;

interface MarkerDragTargetProps {
  marker: MapMarker;
  viewport: Viewport;
}

interface TouchPosition {
  absoluteX: number;
  absoluteY: number;
}

/**
 * A transparent view above a marker that reports drags. MapLibre's own dragging needs a long-press
 * and reports no positions on iOS, and hides the marker from screen readers on Android.
 */
export function MarkerDragTarget({ marker, viewport }: MarkerDragTargetProps): ReactElement {
  const originRef = useRef<MapPoint & Coordinate>({ x: 0, y: 0, ...marker.coordinate });

  function getDraggedCoordinate({ absoluteX, absoluteY }: TouchPosition): Coordinate {
    const origin = originRef.current;
    return translateCoordinate(
      origin,
      { x: absoluteX - origin.x, y: absoluteY - origin.y },
      viewport.zoom,
    );
  }

  const gesture = usePanGesture({
    testID: `drag-${marker.id}`,
    disableReanimated: true,
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      originRef.current = { x: absoluteX, y: absoluteY, ...marker.coordinate };
    },
    onUpdate: event => marker.onDrag?.(getDraggedCoordinate(event)),
    onDeactivate: event => marker.onDragEnd?.(getDraggedCoordinate(event)),
  });

  const { x, y } = createScreenProjection(viewport)(marker.coordinate);
  const top = y - (marker.anchor === 'bottom' ? TARGET_SIZE : TARGET_SIZE / 2);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.target, { top, left: x - TARGET_SIZE / 2 }]} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET_SIZE, height: TARGET_SIZE },
});
