import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { ROUTE_COLORS } from '../../theme/mapColors';
import { buildRangeSources } from '../buildRangeSources';
import { buildLinePieces, type LinePieces } from '../linePieces';
import type { MapSource } from '../MapViewProps';
import { buildLineFixture, getNorthExtentM, parseLines } from './lineFixtures';

/** Each segment has one point a metre, heading north from its startM. */
async function buildPieces(...segments: { startM: number; pointCount: number }[]) {
  const { lines, path } = await buildLineFixture(
    ...segments.map(({ startM, pointCount }) =>
      buildSegment(buildNorthboundPoints(Array(pointCount).fill(100), 1, startM)),
    ),
  );
  return buildLinePieces(lines, path);
}

function buildSources(pieces: LinePieces, startIndex: number, endIndex: number) {
  return buildRangeSources('kept', pieces, { startIndex, endIndex }, ROUTE_COLORS.topo);
}

/** Returns the union, in metres north, of the lines that pass each source's first filter. */
function listDrawnExtentsM(sources: MapSource[]) {
  const extents = sources.flatMap(({ geoJson, layers }) => {
    const { filter } = featureFilter(layers[0].filter, 'filter');
    return parseLines(geoJson)
      .filter(({ properties }) =>
        filter({ zoom: 0 }, { type: 'LineString', properties: properties! }),
      )
      .map(getNorthExtentM);
  });
  const union: number[][] = [];
  for (const [startM, endM] of extents.sort(([first], [second]) => first - second)) {
    const last = union.at(-1);
    if (last && startM <= last[1]) {
      last[1] = Math.max(last[1], endM);
    } else {
      union.push([startM, endM]);
    }
  }
  return union;
}

it('draws exactly the range', async () => {
  const pieces = await buildPieces({ startM: 0, pointCount: 3001 });
  const index = fc.oneof(fc.nat(3000), fc.constantFrom(0, 400, 800, 3000));

  fc.assert(
    fc.property(index, index, (startIndex, endIndex) => {
      fc.pre(startIndex < endIndex);
      expect(listDrawnExtentsM(buildSources(pieces, startIndex, endIndex))).toEqual([
        [startIndex, endIndex],
      ]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('leaves the gap between two segments open', async () => {
  const pieces = await buildPieces(
    { startM: 0, pointCount: 100 },
    { startM: 500, pointCount: 100 },
  );

  expect(listDrawnExtentsM(buildSources(pieces, 50, 120))).toEqual([
    [50, 99],
    [500, 520],
  ]);
});

it('ends on points that simplification dropped', async () => {
  const pieces = await buildPieces({ startM: 0, pointCount: 60_000 });

  expect(listDrawnExtentsM(buildSources(pieces, 7, 59_001))).toEqual([[7, 59_001]]);
});

it('resends only the pieces at the ends when the range changes', async () => {
  const pieces = await buildPieces({ startM: 0, pointCount: 40_000 });

  const [firstPieces] = buildSources(pieces, 10, 39_000);
  const [secondPieces, ends] = buildSources(pieces, 1_010, 39_990);

  expect(secondPieces.geoJson).toBe(firstPieces.geoJson);
  expect(parseLines(ends.geoJson).flatMap(line => line.geometry.coordinates).length).toBeLessThan(
    2_000,
  );
});
