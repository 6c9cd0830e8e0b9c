import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapStyleId, UnitSystem } from '../types/settings';
import darkgray from './styles/darkgray.json';
import imagery from './styles/imagery.json';
import streets from './styles/streets.json';
import topo from './styles/topo.json';

export const MAP_STYLE_IDS: MapStyleId[] = ['streets', 'topo', 'imagery', 'darkgray'];

/**
 * Invisible layers above the base map, from the lowest. They fix the order of the app's layers,
 * which otherwise depends on the order in which their sources mount.
 */
const ANCHOR_LAYER_IDS = [
  'anchor-highlight',
  'anchor-line',
  'anchor-kept-casing',
  'anchor-kept-line',
  'anchor-arrows',
  'anchor-waypoints',
  'anchor-cursor',
] as const;
export type AnchorLayerId = (typeof ANCHOR_LAYER_IDS)[number];

/** The images that layers name in icon-image. Each adapter registers them from src/assets/map. */
export type MapImageId = 'arrow' | 'peak' | 'hut';

interface MapCredit {
  name: string;
  url: string;
}

interface LayerMetadata {
  imperialTextField?: ExpressionSpecification;
}

const STYLE_FILES: Record<MapStyleId, unknown> = { streets, topo, imagery, darkgray };
const LINK_PATTERN = /<a href="([^"]+)">([^<]+)<\/a>/g;

/** Returns the bundled style with its elevation labels in units and the anchor layers on top. */
export function buildMapStyle(styleId: MapStyleId, units: UnitSystem): StyleSpecification {
  const style = getStyleFile(styleId);
  const baseLayers = units === 'imperial' ? style.layers.map(convertToImperial) : style.layers;
  const anchorLayers = ANCHOR_LAYER_IDS.map((id): LayerSpecification => ({
    id,
    type: 'background',
    layout: { visibility: 'none' },
  }));
  return { ...style, layers: [...baseLayers, ...anchorLayers] };
}

/** Returns the distinct links in the attribution of the style's sources. */
export function listMapCredits(styleId: MapStyleId): MapCredit[] {
  const attributions = Object.values(getStyleFile(styleId).sources).map(source =>
    'attribution' in source ? source.attribution : '',
  );
  const links = [...new Set(attributions)].join('').matchAll(LINK_PATTERN);
  return Array.from(links, ([, url, name]) => ({ name, url }));
}

/** Returns the source without which the style shows no usable map. */
export function getPrimarySourceId(styleId: MapStyleId): string {
  return styleId === 'imagery' ? 'imagery' : 'openmaptiles';
}

/** TypeScript widens the literals of a JSON module, so a test validates the files instead. */
function getStyleFile(styleId: MapStyleId): StyleSpecification {
  return STYLE_FILES[styleId] as StyleSpecification;
}

function convertToImperial(layer: LayerSpecification): LayerSpecification {
  const textField = (layer.metadata as LayerMetadata | undefined)?.imperialTextField;
  return layer.type === 'symbol' && textField
    ? { ...layer, layout: { ...layer.layout, 'text-field': textField } }
    : layer;
}
