import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import type { MapLayer, MapSource } from '../../../map/MapViewProps';

/** A source passes its id only to the layers that are its direct children. */
export function renderLayers(layers: MapLayer[]): ReactElement[] {
  return layers.map(layer => <Layer key={layer.id} {...layer} />);
}

export const NativeSource = memo(function NativeSource({ id, geoJson, layers }: MapSource) {
  return (
    <GeoJSONSource id={id} data={geoJson}>
      {renderLayers(layers)}
    </GeoJSONSource>
  );
});
