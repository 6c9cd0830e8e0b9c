import { MapLibreMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import arrow from '../../../src/assets/map/arrow@2x.png?url';
import hut from '../../../src/assets/map/hut@2x.png?url';
import peak from '../../../src/assets/map/peak@2x.png?url';
import { buildMapStyle, type MapImageId } from '../../../src/map/mapStyles';
import type { MapCamera } from '../../../src/map/MapViewProps';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/map/mercator';
import type { MapStyleId, UnitSystem } from '../../../src/types/settings';

/** Loaded at startup, so that they are there offline as a phone's bundled images are. */
const IMAGES: Record<MapImageId, ImageBitmap> = {
  arrow: await loadImage(arrow),
  hut: await loadImage(hut),
  peak: await loadImage(peak),
};

setWorkerUrl(workerUrl);

/** Creates a north-up map. The container has data-idle="true" while nothing is left to draw. */
export function createPreviewMap(
  container: HTMLElement,
  styleId: MapStyleId,
  units: UnitSystem,
  camera: MapCamera,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    // maplibre-gl depends on a newer version of the style specification's types.
    style: buildMapStyle(styleId, units) as StyleSpecification,
    ...camera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // Each frame of a label's fade is slow where Chromium renders in software.
    fadeDuration: 0,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('render', () => (container.dataset.idle = 'false'));
  map.on('dataloading', () => (container.dataset.idle = 'false'));
  map.on('idle', () => (container.dataset.idle = 'true'));
  map.on('style.load', () =>
    Object.entries(IMAGES).forEach(([id, image]) => map.addImage(id, image, { pixelRatio: 2 })),
  );
  return map;
}

async function loadImage(url: string): Promise<ImageBitmap> {
  const response = await fetch(url);
  return createImageBitmap(await response.blob());
}
