import { act, screen } from '@testing-library/react-native';
import type { Feature, Geometry } from 'geojson';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';
import type { MapCamera, MapViewProps } from '../src/map/MapViewProps';
import type { Coordinate } from '../src/types/geometry';

/** Renders the marker views, and reaches each target camera at once. */
export function FakeMapView({ targetCamera, markers, onCameraChange }: MapViewProps) {
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => reportCamera(targetCamera), [targetCamera]);

  return (
    <View testID="map">
      {markers.map(({ id, view, onPress }) => (
        <Pressable key={id} accessible={false} onPress={onPress}>
          {view}
        </Pressable>
      ))}
    </View>
  );
}

/** Returns the props of the topmost screen's map. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)!.props as MapViewProps;
}

/** Returns no features until the source is built, so call it inside waitFor. */
export function getMapFeatures<G extends Geometry = Geometry>(sourceId: string): Feature<G>[] {
  const source = getMapProps().sources.find(({ id }) => id === sourceId);
  return source ? JSON.parse(source.geoJson).features : [];
}

export function getMapMarker(markerId: string) {
  const { markers } = getMapProps();
  const marker = markers.find(({ id }) => id === markerId);
  if (!marker) {
    throw new Error(`markerId (${markerId}) is not one of [${markers.map(({ id }) => id)}]`);
  }
  return marker;
}

export async function pressMap(coordinate: Coordinate) {
  await act(async () => getMapProps().onPress(coordinate));
}

export async function longPressMap(coordinate: Coordinate) {
  await act(async () => getMapProps().onLongPress(coordinate));
}

export async function dragMapMarker(markerId: string, coordinate: Coordinate) {
  await act(async () => getMapMarker(markerId).onDrag?.(coordinate));
  await act(async () => getMapMarker(markerId).onDragEnd?.(coordinate));
}

/** Moves the camera as a user's gesture does. */
export async function panMap(camera: MapCamera) {
  await act(async () => getMapProps().onGestureStart());
  await act(async () => getMapProps().onCameraChange(camera));
}
