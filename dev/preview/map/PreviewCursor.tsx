import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';
import type { ReactElement } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { CURSOR_SOURCE, serializeCursor } from '../../../src/map/cursorSource';
import type { Coordinate } from '../../../src/types/geometry';
import { PreviewSource } from './PreviewSource';

interface PreviewCursorProps {
  map: MapLibreMap;
  cursor: SharedValue<Coordinate | null>;
}

export function PreviewCursor({ map, cursor }: PreviewCursorProps): ReactElement {
  // In a browser, worklets run on the main thread and can call the map.
  useAnimatedReaction(
    () => serializeCursor(cursor.get()),
    geoJson => void map.getSource<GeoJSONSource>(CURSOR_SOURCE.id)?.setData(JSON.parse(geoJson)),
    [map, cursor],
  );

  return <PreviewSource map={map} source={CURSOR_SOURCE} />;
}
