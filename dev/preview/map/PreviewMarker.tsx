import { Marker, type MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/map/MapViewProps';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export function PreviewMarker({ map, marker }: PreviewMarkerProps): ReactElement {
  const { anchor, coordinate, zIndex = 0, view, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));
  const [mapMarker] = useState(() => new Marker({ element, anchor }).setLngLat(coordinate));

  useLayoutEffect(() => {
    mapMarker.addTo(map);
    // maplibre-gl adds a generic role and label, but the view has its own.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void mapMarker.remove();
  }, [map, mapMarker, element]);

  useLayoutEffect(() => {
    mapMarker.setLngLat(coordinate);
    element.style.zIndex = String(zIndex);
    element.style.pointerEvents = onPress ? 'auto' : 'none';
  }, [mapMarker, element, coordinate, zIndex, onPress]);

  return createPortal(
    <div onClick={onPress} style={{ display: 'flex', cursor: 'pointer' }}>
      {view}
    </div>,
    element,
  );
}
