import fc from 'fast-check';
import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { buildExportContent } from '../../../test/fixtures/buildExportContent';
import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { FALLBACK_NAMES } from '../../../test/fixtures/parseFixture';
import { STORAGE_PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import { contentArbitrary } from '../../../test/fixtures/routeArbitraries';
import type { ExportContent } from '../../types/export';
import { createDerivedRoute } from '../createDerivedRoute';
import { mergeRoutes } from '../mergeRoutes';
import { requireRouteDetail } from '../requireRouteDetail';
import { restoreOriginal } from '../restoreOriginal';

const sourcesArbitrary = fc.array(contentArbitrary, { minLength: 2, maxLength: 4 });
const POINTS = buildNorthboundPoints([500, 500]);
let storage: MemoryStorage;

beforeEach(async () => {
  storage = await createMemoryStorage();
});

async function mergeSources(sources: Partial<ExportContent>[]) {
  const routeIds = [];
  for (const source of sources) {
    routeIds.push((await createDerivedRoute(storage, buildExportContent(source))).id);
  }
  return requireRouteDetail(storage, (await mergeRoutes(storage, routeIds, 'Merged')).id);
}

it('keeps every point, in the order of the routes', () =>
  fc.assert(
    fc.asyncProperty(sourcesArbitrary, async sources => {
      const { segments } = await mergeSources(sources);
      const expectedLines = sources.flatMap(source => source.segments.map(({ points }) => points));
      expect(segments.map(({ points }) => ({ ...points, cumDist: undefined }))).toEqual(
        expectedLines,
      );
    }),
    STORAGE_PROPERTY_PARAMETERS,
  ));

it('keeps every waypoint', () =>
  fc.assert(
    fc.asyncProperty(sourcesArbitrary, async sources => {
      const { waypoints } = await mergeSources(sources);
      expect(waypoints).toMatchObject(sources.flatMap(source => source.waypoints));
    }),
    STORAGE_PROPERTY_PARAMETERS,
  ));

it('keeps the groups of the routes apart', async () => {
  const source = { segments: [buildSegment(POINTS), buildSegment(POINTS)] };
  const { segments } = await mergeSources([source, source]);
  expect(segments.map(segment => segment.groupIndex)).toEqual([0, 0, 1, 1]);
});

it('gives every group a name', async () => {
  const { segments } = await mergeSources([
    { name: 'Approach', segments: [buildSegment(POINTS, { name: 'ACTIVE LOG' })] },
    {
      name: 'Tour',
      segments: [buildSegment(POINTS, { name: 'Day 1' }), buildSegment(POINTS, { groupIndex: 1 })],
    },
  ]);
  expect(segments.map(segment => segment.name)).toEqual(['Approach', 'Day 1', 'Tour (2)']);
});

it('adds no distance for the gap between two routes', async () => {
  const { route } = await mergeSources([
    { segments: [buildSegment(POINTS)] },
    { segments: [buildSegment(buildNorthboundPoints([500, 500], 100, 5_000))] },
  ]);
  expect(route.stats.distanceM).toBeCloseTo(200);
});

it('takes the first known activity', async () => {
  const segments = [buildSegment(POINTS)];
  const { route } = await mergeSources([{ segments }, { segments, activityHint: 'cycling' }]);
  expect(route.activityHint).toBe('cycling');
});

it('stores an original that restores a track followed by a route with the same ends', async () => {
  const { route } = await mergeSources([
    { name: 'Day 1', segments: [buildSegment(POINTS)] },
    { name: 'Day 2', segments: [buildSegment(POINTS, { kind: 'route' })] },
  ]);

  const { segments } = await restoreOriginal(storage.fileSystem, route, FALLBACK_NAMES);

  expect(segments).toMatchObject([
    { name: 'Day 1', kind: 'track', isIncludedInStats: true },
    { name: 'Day 2', kind: 'route', isIncludedInStats: true },
  ]);
});
