import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ReactElement, Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Bounds, Coordinate } from '../types/geometry';
import type { MapStyleId } from '../types/settings';

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapSource {
  id: string;
  /** Serialized GeoJSON. An adapter resends it only when the string changes. */
  geoJson: string;
  layers: LayerSpecification[];
}

/** A React Native view at a coordinate. It is draggable when it has onDrag or onDragEnd. */
export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  anchor: 'center' | 'bottom';
  view: ReactElement;
  onPress?: () => void;
  onDrag?: (coordinate: Coordinate) => void;
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapViewport {
  bounds: Bounds;
  zoom: number;
}

export interface MapViewHandle {
  fitBounds(bounds: Bounds, padding: EdgePadding, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  styleId: MapStyleId;
  initialBounds: Bounds;
  initialPadding: EdgePadding;
  sources: MapSource[];
  markers: MapMarker[];
  /** Moves the cursor dot without a React render; null hides it. */
  cursor?: SharedValue<Coordinate | null>;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onViewportChange?: (viewport: MapViewport) => void;
}

export interface TileCache {
  clear(): Promise<void>;
}
