import { useState } from 'react';
import type { MapMarker } from '../../map/MapViewProps';
import type { Coordinate } from '../../types/geometry';

interface Drag {
  markerId: string;
  coordinate: Coordinate;
}

/** Makes the markers that have only onDragEnd follow the touch until the drag ends. */
export function useDraggedMarkers(markers: MapMarker[]): MapMarker[] {
  const [drag, setDrag] = useState<Drag | null>(null);

  return markers.map(marker => {
    const { id: markerId, onDrag, onDragEnd } = marker;
    if (onDrag || !onDragEnd) {
      return marker;
    }
    return {
      ...marker,
      coordinate: drag?.markerId === markerId ? drag.coordinate : marker.coordinate,
      onDrag: coordinate => setDrag({ markerId, coordinate }),
      onDragEnd: coordinate => {
        setDrag(null);
        onDragEnd(coordinate);
      },
    };
  });
}
