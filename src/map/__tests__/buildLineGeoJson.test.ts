import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { GRADE_COLORS, UNKNOWN_GRADE_COLOR } from '../../theme/gradeColors';
import type { RouteDetail, SegmentDraft } from '../../types/route';
import { buildLineGeoJson } from '../buildLineGeoJson';
import type { LineColoring } from '../LineColoring';
import { buildLineFixture, getNorthExtentM, parseLines } from './lineFixtures';

const ROUTE = { bounds: { minLat: 47, maxLat: 47 }, stats: { minEleM: 100, maxEleM: 300 } };
/** 1 km level, then 1 km at 20%. Steps of over 500 m are not smoothed. */
const LEVEL_THEN_STEEP = buildNorthboundPoints([100, 100, 300], 1000);

async function buildFeatures(drafts: SegmentDraft[], coloring: LineColoring = 'plain', zoom = 16) {
  const { lines, path } = await buildLineFixture(...drafts);
  const detail = { route: ROUTE, path } as RouteDetail;
  return parseLines(await buildLineGeoJson(lines, detail, { coloring, plainColor: 'blue', zoom }));
}

function buildStraightSegment(pointCount: number) {
  return buildSegment(buildNorthboundPoints(Array(pointCount).fill(100), 1));
}

describe('plain line', () => {
  it('draws each segment apart, with its kind', async () => {
    const features = await buildFeatures([
      buildSegment(buildNorthboundPoints([1, 2])),
      buildSegment(buildNorthboundPoints([1, 2], 100, 500), { kind: 'route' }),
    ]);

    expect(
      features.map(feature => [feature.properties?.kind, ...getNorthExtentM(feature)]),
    ).toEqual([
      ['track', 0, 100],
      ['route', 500, 600],
    ]);
  });

  it('skips a one-point segment, which is not a valid LineString', async () => {
    expect(await buildFeatures([buildStraightSegment(1)])).toEqual([]);
  });

  it('draws every point of a route of 50,000 points', async () => {
    const [line] = await buildFeatures([buildStraightSegment(50_000)]);

    expect(line.geometry.coordinates.length).toBe(50_000);
  });

  it('simplifies a route whose segments add up to 50,001 points', async () => {
    const [line] = await buildFeatures([buildStraightSegment(101), buildStraightSegment(49_900)]);

    expect(line.geometry.coordinates).toHaveLength(2);
    expect(getNorthExtentM(line)).toEqual([0, 100]);
  });
});

it.each(['plain', 'slope'] as const)(
  'crosses the antimeridian the short way when %s',
  async coloring => {
    const points = [179, -179, -178].map(lon => ({ lat: 10, lon, ele: 100 }));

    const [line] = await buildFeatures([buildSegment(points)], coloring, 4);

    expect(line.geometry.coordinates.map(([lon]) => lon)).toEqual([179, 181, 182]);
  },
);

describe('slope overlay', () => {
  it.each(['track', 'route'] as const)('splits a %s where its grade band changes', async kind => {
    const features = await buildFeatures([buildSegment(LEVEL_THEN_STEEP, { kind })], 'slope', 11);

    expect(features.map(getNorthExtentM)).toEqual([
      [0, 1000],
      [1000, 2000],
    ]);
    expect(features.map(feature => feature.properties)).toEqual([
      { kind, color: GRADE_COLORS.flat },
      { kind, color: GRADE_COLORS.extreme },
    ]);
  });

  it('merges runs that are too short to see into their mean grade', async () => {
    const points = buildNorthboundPoints([100, 100, 260], 1000);

    const features = await buildFeatures([buildSegment(points)], 'slope', 5);

    expect(features.map(feature => feature.properties?.color)).toEqual([GRADE_COLORS.moderate]);
  });

  it('does not let a descent cancel an ascent in a merged run', async () => {
    const points = buildNorthboundPoints([100, 400, 100], 1000);

    const [run] = await buildFeatures([buildSegment(points)], 'slope', 5);

    expect(run.properties?.color).toBe(GRADE_COLORS.extreme);
  });
});

it('colours elevation from indigo at the lowest to amber at the highest', async () => {
  const features = await buildFeatures(
    [buildSegment(buildNorthboundPoints([100, 300], 5000))],
    'elevation',
  );

  expect(features[0].properties?.color).toBe('rgb(79, 70, 229)');
  expect(features.at(-1)?.properties?.color).toBe('rgb(251, 191, 36)');
});

describe.each(['slope', 'elevation'] as const)('%s overlay', coloring => {
  it('greys the part of a line that has no elevation', async () => {
    const points = buildNorthboundPoints([100, 300, undefined], 1000);

    const lastRun = (await buildFeatures([buildSegment(points)], coloring)).at(-1)!;

    expect(lastRun.properties?.color).toBe(UNKNOWN_GRADE_COLOR);
    expect(getNorthExtentM(lastRun)).toEqual([1000, 2000]);
  });

  it('greys a segment that is excluded from statistics', async () => {
    const excludedSegment = buildSegment(LEVEL_THEN_STEEP, { isIncludedInStats: false });

    const [line] = await buildFeatures([excludedSegment, buildSegment(LEVEL_THEN_STEEP)], coloring);

    expect(line.properties?.color).toBe(UNKNOWN_GRADE_COLOR);
  });
});
