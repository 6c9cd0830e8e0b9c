import type { AddLayerObject, FilterSpecification, GeoJSONSource, MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { MapSource } from '../../../src/map/MapViewProps';

interface PreviewSourceProps {
  map: MapLibreMap;
  source: MapSource;
}

type PaintPropertyName = Parameters<MapLibreMap['setPaintProperty']>[1];

export function PreviewSource({ map, source: { id, geoJson, layers } }: PreviewSourceProps): null {
  const addSource = useEffectEvent(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    for (const { beforeId, ...layer } of layers) {
      map.addLayer({ ...layer, source: id } as AddLayerObject, beforeId);
    }
    return () => {
      layers.forEach(layer => map.removeLayer(layer.id));
      map.removeSource(id);
    };
  });

  // A layout effect is cleaned up before the parent's passive effect removes the map.
  useLayoutEffect(() => addSource(), []);

  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(geoJson));
  }, [map, id, geoJson]);

  useEffect(() => {
    for (const layer of layers) {
      map.setFilter(layer.id, layer.filter as FilterSpecification | undefined);
      for (const [name, value] of Object.entries(layer.paint ?? {})) {
        map.setPaintProperty(layer.id, name as PaintPropertyName, value);
      }
    }
  }, [map, layers]);

  return null;
}
