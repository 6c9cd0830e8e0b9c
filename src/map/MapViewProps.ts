import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Coordinate } from '../types/geometry';
import type { MapStyleId, UnitSystem } from '../types/settings';
import type { AnchorLayerId } from './mapStyles';

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A north-up camera. center is the coordinate at the centre of the whole map view. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

/** A style-spec layer that is inserted directly below the anchor layer beforeId. */
export type MapLayer = { beforeId: AnchorLayerId } & (
  | Omit<LineLayerSpecification, 'source'>
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>
);

export interface MapSource {
  id: string;
  /** Serialized GeoJSON. An adapter resends it only when the string changes. */
  geoJson: string;
  /** Only filters and the values of paint properties may change while the source is mounted. */
  layers: MapLayer[];
}

/** A React Native view at a coordinate. It is draggable when it has onDrag or onDragEnd. */
export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  anchor: 'center' | 'bottom';
  /** Carries the accessibility role and label. Android clips it to its layout bounds. */
  view: ReactElement;
  zIndex?: number;
  onPress?: () => void;
  /** With onDrag the owner moves the marker through `coordinate`; without, it follows the touch. */
  onDrag?: (coordinate: Coordinate) => void;
  onDragEnd?: (coordinate: Coordinate) => void;
}

/** Longitudes in events can lie outside -180..180. */
export interface MapViewProps {
  styleId: MapStyleId;
  /** The units of the elevations on the base map. */
  units: UnitSystem;
  /** The map starts at this camera and animates to each new object. */
  targetCamera: MapCamera;
  cameraDurationMs: number;
  sources: MapSource[];
  markers: MapMarker[];
  /** Moves the cursor dot without a React render; null hides it. */
  cursor?: SharedValue<Coordinate | null>;
  onPress: (coordinate: Coordinate) => void;
  onLongPress: (coordinate: Coordinate) => void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart: () => void;
  /** Called when the camera stops moving. */
  onCameraChange: (camera: MapCamera) => void;
  onTileError: (sourceId: string) => void;
}

export interface TileCache {
  clear(): Promise<void>;
}
