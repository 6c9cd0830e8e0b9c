import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { ROUTE_COLORS } from '../../theme/mapColors';
import type { MapStyleId } from '../../types/settings';
import { buildRangeSources } from '../buildRangeSources';
import { CURSOR_SOURCE } from '../cursorSource';
import { buildLinePieces } from '../linePieces';
import { buildMapStyle, getPrimarySourceId, listMapCredits, MAP_STYLE_IDS } from '../mapStyles';
import { ARROW_LAYERS, buildRouteLayers, WAYPOINT_LAYERS } from '../routeLayers';
import { buildLineFixture } from './lineFixtures';

async function addRouteLayers(style: StyleSpecification, styleId: MapStyleId) {
  const colors = ROUTE_COLORS[styleId];
  const { lines, path } = await buildLineFixture(buildSegment(buildNorthboundPoints([1, 2])));
  const pieces = await buildLinePieces(lines, path);
  const range = { startIndex: 0, endIndex: 1 };
  const sources = [
    { id: 'line', layers: buildRouteLayers(colors, false) },
    { id: 'arrows', layers: ARROW_LAYERS },
    { id: 'waypoints', layers: WAYPOINT_LAYERS },
    ...buildRangeSources('kept', pieces, range, colors),
    ...buildRangeSources('highlight', pieces, range, colors),
    CURSOR_SOURCE,
  ];
  const source = { type: 'geojson', data: JSON.parse(pieces.geoJson) };
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources.map(({ id }) => [id, source])) },
    layers: [
      ...style.layers,
      ...sources.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id }))),
    ],
  } as StyleSpecification;
}

describe.each(MAP_STYLE_IDS)('%s', styleId => {
  const style = buildMapStyle(styleId, 'metric');

  it.each(['metric', 'imperial'] as const)('is valid with the route layers in %s', async units => {
    const completeStyle = await addRouteLayers(buildMapStyle(styleId, units), styleId);

    expect(validateStyleMin(completeStyle)).toEqual([]);
  });

  it('starts with a background that needs no tiles', () => {
    expect(style.layers[0]).toMatchObject({ id: 'background', type: 'background' });
  });

  it('lists its tile URLs inline, so that cached tiles stay reachable', () => {
    for (const source of Object.values(style.sources)) {
      expect(source).toMatchObject({ tiles: [expect.stringMatching(/^https:/)] });
    }
  });

  it('has the source whose failure shows the no-tiles notice', () => {
    expect(style.sources).toHaveProperty(getPrimarySourceId(styleId));
  });

  it('names a font of the glyph server in every label', () => {
    for (const layer of style.layers.filter(layer => layer.type === 'symbol')) {
      expect(layer.layout?.['text-font']).toEqual([
        expect.stringMatching(/^Noto Sans (Regular|Bold|Italic)$/),
      ]);
    }
  });

  it('labels no elevation in metres when the units are imperial', () => {
    const layouts = JSON.stringify(
      buildMapStyle(styleId, 'imperial').layers.map(layer => layer.layout),
    );

    expect(layouts).toContain('" ft"');
    expect(layouts).not.toContain('" m"');
  });
});

it('credits each provider of the Terrain style once', () => {
  expect(listMapCredits('topo')).toEqual([
    { name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { name: 'OpenMapTiles', url: 'https://openmaptiles.org' },
    { name: 'Mapterhorn', url: 'https://mapterhorn.com/attribution' },
  ]);
});
