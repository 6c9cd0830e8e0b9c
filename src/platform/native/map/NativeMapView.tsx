import {
  Camera,
  Images,
  Map,
  type CameraRef,
  type LngLat,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement, type RefObject } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import arrow from '../../../assets/map/arrow.png';
import hut from '../../../assets/map/hut.png';
import peak from '../../../assets/map/peak.png';
import { buildMapStyle, type MapImageId } from '../../../map/mapStyles';
import type { MapCamera, MapViewProps } from '../../../map/MapViewProps';
import { MAX_ZOOM, wrapCoordinate } from '../../../map/mercator';
import type { Coordinate } from '../../../types/geometry';
import { NativeCursor } from './NativeCursor';
import { NativeMarker } from './NativeMarker';
import { NativeSource } from './NativeSource';
import { subscribeToTileErrors } from './tileErrors';

const IMAGES: Record<MapImageId, number> = { arrow, hut, peak };

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

interface StyledMapProps extends MapViewProps {
  lastCameraRef: RefObject<MapCamera | null>;
  /** The last targetCamera that a map was moved to. */
  appliedCameraRef: RefObject<MapCamera>;
}

/** A style change mounts a new map, because Android re-adds layers to a new style out of order. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const lastCameraRef = useRef<MapCamera>(null);
  const appliedCameraRef = useRef(props.targetCamera);
  return (
    <StyledMap
      key={`${props.styleId}-${props.units}`}
      {...props}
      lastCameraRef={lastCameraRef}
      appliedCameraRef={appliedCameraRef}
    />
  );
}

function StyledMap({
  styleId,
  units,
  targetCamera,
  cameraDurationMs,
  lastCameraRef,
  appliedCameraRef,
  sources,
  markers,
  cursor,
  onPress,
  onLongPress,
  onGestureStart,
  onCameraChange,
  onTileError,
}: StyledMapProps): ReactElement {
  const mapStyle = useMemo(() => JSON.stringify(buildMapStyle(styleId, units)), [styleId, units]);
  const [restoredCamera] = useState(lastCameraRef.current);
  const [isLoaded, setIsLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);

  useEffect(() => subscribeToTileErrors(onTileError), [onTileError]);

  // Android drops camera commands that arrive before the style has loaded.
  useEffect(() => {
    if (isLoaded && appliedCameraRef.current !== targetCamera) {
      appliedCameraRef.current = targetCamera;
      cameraRef.current?.easeTo({ ...convertCamera(targetCamera), duration: cameraDurationMs });
    }
  }, [isLoaded, targetCamera, cameraDurationMs, appliedCameraRef]);

  function handleRegionWillChange({ nativeEvent }: RegionEvent): void {
    // Android also sets userInteraction for the app's own animations.
    if (nativeEvent.userInteraction && !nativeEvent.animated) {
      onGestureStart();
    }
  }

  function handleRegionDidChange({ nativeEvent }: RegionEvent): void {
    // iOS ignores a restored centre whose longitude is outside -180..180.
    const center = wrapCoordinate(convertLngLat(nativeEvent.center));
    lastCameraRef.current = { center, zoom: nativeEvent.zoom };
    onCameraChange(lastCameraRef.current);
  }

  return (
    <Map
      testID="map"
      mapStyle={mapStyle}
      // A SurfaceView does not fade or slide with its screen.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionWillChange={handleRegionWillChange}
      onRegionDidChange={handleRegionDidChange}
      onPress={event => onPress(convertLngLat(event.nativeEvent.lngLat))}
      onLongPress={event => onLongPress(convertLngLat(event.nativeEvent.lngLat))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={convertCamera(restoredCamera ?? targetCamera)}
        maxZoom={MAX_ZOOM}
      />
      <Images images={IMAGES} />
      {sources.map(source => (
        <NativeSource key={source.id} {...source} />
      ))}
      {cursor && <NativeCursor cursor={cursor} />}
      {markers.map(marker => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </Map>
  );
}

function convertCamera({ center, zoom }: MapCamera): { center: LngLat; zoom: number } {
  return { center: [center.lon, center.lat], zoom };
}

function convertLngLat([lon, lat]: LngLat): Coordinate {
  return { lat, lon };
}
