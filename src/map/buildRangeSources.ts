import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { RouteColors } from '../theme/mapColors';
import type { IndexRange } from '../types/geometry';
import { selectPieces, type LinePieces } from './linePieces';
import type { MapLayer, MapSource } from './MapViewProps';
import { buildHighlightLayers, buildKeptLayers } from './routeLayers';

const LAYER_BUILDERS = { kept: buildKeptLayers, highlight: buildHighlightLayers };

export type RangeRole = keyof typeof LAYER_BUILDERS;

/** Draws range from two sources: the constant pieces under a filter, and its two clipped ends. */
export function buildRangeSources(
  role: RangeRole,
  linePieces: LinePieces,
  range: IndexRange,
  colors: RouteColors,
): MapSource[] {
  const { firstPieceIndex, lastPieceIndex, endsGeoJson } = selectPieces(linePieces, range);
  const conditions: ExpressionSpecification[] = [
    ['>', ['get', 'pieceIndex'], firstPieceIndex],
    ['<', ['get', 'pieceIndex'], lastPieceIndex],
  ];
  const buildLayers = LAYER_BUILDERS[role];
  const piecesId = `${role}-pieces`;
  const endsId = `${role}-ends`;
  const pieceLayers = buildLayers(piecesId, colors).map((layer): MapLayer => ({
    ...layer,
    filter: ['all', ...conditions, ...(layer.filter ? [layer.filter] : [])],
  }));
  return [
    { id: piecesId, geoJson: linePieces.geoJson, layers: pieceLayers },
    { id: endsId, geoJson: endsGeoJson, layers: buildLayers(endsId, colors) },
  ];
}
