import { MARKER_COLORS } from '../theme/mapColors';
import type { Coordinate } from '../types/geometry';
import type { MapSource } from './MapViewProps';

export function serializeCursor(coordinate: Coordinate | null): string {
  'worklet';
  const features = (coordinate ? [coordinate] : []).map(({ lat, lon }) => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** The hidden cursor dot. Each adapter replaces its data outside React. */
export const CURSOR_SOURCE: MapSource = {
  id: 'cursor',
  geoJson: serializeCursor(null),
  layers: [
    {
      id: 'cursor-halo',
      type: 'circle',
      beforeId: 'anchor-cursor',
      paint: { 'circle-radius': 17, 'circle-color': MARKER_COLORS.halo },
    },
    {
      id: 'cursor-dot',
      type: 'circle',
      beforeId: 'anchor-cursor',
      paint: {
        'circle-radius': 7,
        'circle-color': MARKER_COLORS.selectedFill,
        'circle-stroke-width': 3,
        'circle-stroke-color': MARKER_COLORS.outline,
      },
    },
  ],
};
