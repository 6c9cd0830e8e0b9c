import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import {
  buildNorthboundPoints,
  buildSegment,
  offsetCoordinate,
} from '../../../test/fixtures/buildSegments';
import { insertWeatherSample } from '../../../test/fixtures/insertWeatherSample';
import { slicePoints } from '../../geometry/points';
import type { RouteDetail } from '../../types/route';
import { editRoute, invertChanges } from '../editRoute';
import { loadRouteDetail } from '../loadRoutes';

const waypoints = [{ ...offsetCoordinate(0), name: 'Hut' }];
const descent = buildSegment(buildNorthboundPoints([500, 400], 700));

let storage: MemoryStorage;
let detail: RouteDetail;

beforeEach(async () => {
  storage = await createMemoryStorage();
  const tracks = [buildNorthboundPoints([100, 130, 160], 1000)];
  detail = await importContent(storage, 'route.gpx', buildGpxFixture({ tracks, waypoints }));
  await insertWeatherSample(storage, detail.route.id);
});

async function loadStoredDetail() {
  return (await loadRouteDetail(storage, detail.route.id))!;
}

it('returns the version that it stored', async () => {
  const edited = await editRoute(storage, detail, {
    name: 'Descent',
    segments: [descent],
    waypoints: [],
  });
  expect(edited).toEqual(await loadStoredDetail());
});

it('increments editVersion', async () => {
  await editRoute(storage, detail, { name: 'Renamed' });
  expect((await loadStoredDetail()).route.editVersion).toBe(1);
});

it('sets updatedAt to the time of the edit', async () => {
  const route = { ...detail.route, updatedAt: '2020-01-01T00:00:00.000Z' };
  const startMs = Date.now();

  await editRoute(storage, { ...detail, route }, { name: 'Renamed' });

  expect(Date.parse((await loadStoredDetail()).route.updatedAt)).toBeGreaterThanOrEqual(startMs);
});

it('recomputes the statistics', async () => {
  const { route } = await editRoute(storage, detail, { segments: [descent] });
  expect(route.stats).toMatchObject({ distanceM: expect.closeTo(700), gainM: 0, lossM: 100 });
});

it('stores only the viewed range of a sliced column', async () => {
  const points = slicePoints(detail.segments[0].points, { startIndex: 1, endIndex: 2 });
  await editRoute(storage, detail, { segments: [{ ...detail.segments[0], points }] });
  expect([...(await loadStoredDetail()).path.ele]).toEqual([130, 160]);
});

it('stores a name that contains SQL as text', async () => {
  const name = `'); DROP TABLE routes; -- "?`;
  await editRoute(storage, detail, { name });
  expect((await loadStoredDetail()).route.name).toBe(name);
});

it('rejects a second edit of the same version', async () => {
  await editRoute(storage, detail, { name: 'First' });
  await expect(editRoute(storage, detail, { name: 'Second' })).rejects.toThrow('editVersion (0)');
});

it('drops the weather samples when the line changes', async () => {
  await editRoute(storage, detail, { segments: [descent] });
  expect(await storage.database.execute('SELECT * FROM weatherSamples')).toEqual([]);
});

it('drops the weather samples when the waypoints of a route without a line change', async () => {
  const waypointsOnly = await editRoute(storage, detail, { segments: [] });
  await insertWeatherSample(storage, detail.route.id);

  await editRoute(storage, waypointsOnly, { waypoints: [] });

  expect(await storage.database.execute('SELECT * FROM weatherSamples')).toEqual([]);
});

it('keeps the weather samples when the line is unchanged', async () => {
  await editRoute(storage, detail, { waypoints: [] });
  expect(await storage.database.execute('SELECT * FROM weatherSamples')).toHaveLength(1);
});

it('keeps the bounds of a route whose only waypoint is deleted', async () => {
  const single = await importContent(storage, 'single.gpx', buildGpxFixture({ waypoints }));
  const { route } = await editRoute(storage, single, { waypoints: [] });
  expect(route.bounds).toEqual({ minLat: 47, maxLat: 47, minLon: 11, maxLon: 11 });
});

it('restores the content with the inverted changes', async () => {
  const changes = { segments: [descent], waypoints: [] };
  await editRoute(
    storage,
    await editRoute(storage, detail, changes),
    invertChanges(detail, changes),
  );
  expect(await loadStoredDetail()).toEqual({
    ...detail,
    route: expect.objectContaining({ stats: detail.route.stats }),
  });
});
