import type { MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import type { MapCamera, MapViewProps } from '../../../src/map/MapViewProps';
import { addPressListeners } from './addPressListeners';
import { createPreviewMap } from './createPreviewMap';
import { PreviewCursor } from './PreviewCursor';
import { PreviewMarker } from './PreviewMarker';
import { PreviewSource } from './PreviewSource';

interface StyledMapProps extends MapViewProps {
  lastCameraRef: RefObject<MapCamera>;
  /** The last targetCamera that a map was moved to. */
  appliedCameraRef: RefObject<MapCamera>;
}

/** The MapView adapter on maplibre-gl. As on a phone, a style change creates a new map. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const lastCameraRef = useRef(props.targetCamera);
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

function StyledMap(props: StyledMapProps): ReactElement {
  const { targetCamera, appliedCameraRef, sources, markers, cursor } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const hasDrawnRef = useRef(false);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const { styleId, units, lastCameraRef } = getProps();
    const map = createPreviewMap(containerRef.current, styleId, units, lastCameraRef.current);
    addPressListeners(map, {
      onPress: coordinate => getProps().onPress(coordinate),
      onLongPress: coordinate => getProps().onLongPress(coordinate),
    });
    map.on('style.load', () => setLoadedMap(map));
    map.on('idle', () => (hasDrawnRef.current = true));
    map.on('movestart', event => event.originalEvent && getProps().onGestureStart());
    map.on('moveend', () => {
      const { lat, lng } = map.getCenter();
      lastCameraRef.current = { center: { lat, lon: lng }, zoom: map.getZoom() };
      getProps().onCameraChange(lastCameraRef.current);
    });
    map.on('error', event => {
      if ('sourceId' in event) {
        getProps().onTileError(String(event.sourceId));
      } else {
        console.error(event.error);
      }
    });
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (loadedMap && appliedCameraRef.current !== targetCamera) {
      appliedCameraRef.current = targetCamera;
      const duration = hasDrawnRef.current ? getProps().cameraDurationMs : 0;
      loadedMap.easeTo({ ...targetCamera, duration });
    }
  }, [loadedMap, targetCamera, appliedCameraRef]);

  return (
    <>
      <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />
      {loadedMap && (
        <>
          {sources.map(source => (
            <PreviewSource key={source.id} map={loadedMap} source={source} />
          ))}
          {cursor && <PreviewCursor map={loadedMap} cursor={cursor} />}
          {markers.map(marker => (
            <PreviewMarker key={`${marker.id}-${marker.anchor}`} map={loadedMap} marker={marker} />
          ))}
        </>
      )}
    </>
  );
}

const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
  userSelect: 'none',
} as const;
