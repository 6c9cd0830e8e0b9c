import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MARKER_COLORS, type RouteColors } from '../theme/mapColors';
import type { AnchorLayerId, MapImageId } from './mapStyles';
import type { MapLayer } from './MapViewProps';

const LINE_WIDTH = 4.5;
const CASING_WIDTH = 8;
const HIGHLIGHT_WIDTH = 16;
const REMOVED_LINE_WIDTH = 3;
/** In line widths. */
const DASH_LENGTH = 2.25;
const GAP_LENGTH = 0.75;

export const DASH_PERIOD = (DASH_LENGTH + GAP_LENGTH) * LINE_WIDTH;

// Intersecting the two filter types, without Omit, takes TypeScript about a minute.
type LineLayer = Omit<Extract<MapLayer, { type: 'line' }>, 'filter'> & {
  filter?: ExpressionSpecification;
};
type LineColor = string | ExpressionSpecification;

/** isDimmed draws the whole line as removed, for the kept layers to cover. */
export function buildRouteLayers(colors: RouteColors, isDimmed: boolean): LineLayer[] {
  const color: LineColor = isDimmed ? colors.removedLine : ['get', 'color'];
  const width = isDimmed ? REMOVED_LINE_WIDTH : LINE_WIDTH;
  return [
    buildLineLayer('route-casing', 'anchor-line', colors.casing, isDimmed ? 0 : CASING_WIDTH),
    ...buildKindLayers('route', 'anchor-line', color, width),
  ];
}

export function buildKeptLayers(sourceId: string, colors: RouteColors): LineLayer[] {
  return [
    buildLineLayer(`${sourceId}-casing`, 'anchor-kept-casing', colors.casing, CASING_WIDTH),
    ...buildKindLayers(sourceId, 'anchor-kept-line', colors.line, LINE_WIDTH),
  ];
}

export function buildHighlightLayers(sourceId: string, colors: RouteColors): LineLayer[] {
  return [
    buildLineLayer(`${sourceId}-halo`, 'anchor-highlight', colors.highlight, HIGHLIGHT_WIDTH),
  ];
}

export const ARROW_LAYERS: MapLayer[] = [
  {
    id: 'route-arrows',
    type: 'symbol',
    beforeId: 'anchor-arrows',
    layout: {
      'icon-image': 'arrow' satisfies MapImageId,
      'icon-size': 0.8,
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-padding': 2,
    },
  },
];

export const WAYPOINT_LAYERS: MapLayer[] = [
  {
    id: 'waypoint-dots',
    type: 'circle',
    beforeId: 'anchor-waypoints',
    paint: {
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 4, 1.5, 10, 3.5, 14, 4.5],
      'circle-color': MARKER_COLORS.selectedFill,
      'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 4, 0.4, 10, 1.5],
      'circle-stroke-color': MARKER_COLORS.outline,
    },
  },
];

/** line-dasharray is not data-driven on phones, so each segment kind needs its own layer. */
function buildKindLayers(
  idPrefix: string,
  beforeId: AnchorLayerId,
  color: LineColor,
  width: number,
): LineLayer[] {
  const solidLayer = buildLineLayer(`${idPrefix}-solid`, beforeId, color, width);
  const dashedLayer: LineLayer = {
    ...solidLayer,
    id: `${idPrefix}-dashed`,
    filter: ['==', ['get', 'kind'], 'route'],
    layout: { ...solidLayer.layout, 'line-cap': 'butt' },
    paint: { ...solidLayer.paint, 'line-dasharray': [DASH_LENGTH, GAP_LENGTH] },
  };
  return [dashedLayer, { ...solidLayer, filter: ['==', ['get', 'kind'], 'track'] }];
}

function buildLineLayer(
  id: string,
  beforeId: AnchorLayerId,
  color: LineColor,
  width: number,
): LineLayer {
  return {
    id,
    type: 'line',
    beforeId,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}
