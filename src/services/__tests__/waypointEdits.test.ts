import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import type { RouteDetail, Waypoint } from '../../types/route';
import { buildWaypointSave, createBlankWaypoint } from '../waypointEdits';

let detail: RouteDetail;

beforeAll(async () => {
  const gpx = buildGpxFixture({
    tracks: [buildNorthboundPoints([100, 200], 1000)],
    // Repeats the track with a detour, so it is excluded from statistics.
    routes: [
      [offsetCoordinate(0), offsetCoordinate(500, 900), offsetCoordinate(1000)].map(point => ({
        ...point,
        ele: 333,
      })),
    ],
    waypoints: [{ ...offsetCoordinate(0), ele: 777, name: 'Hut' }],
  });
  detail = await importContent(await createMemoryStorage(), 'route.gpx', gpx);
});

async function getSavedElevation(changes: Partial<Waypoint>) {
  const { waypoints } = await buildWaypointSave(detail, { ...detail.waypoints[0], ...changes });
  return waypoints!.at(-1)!.ele;
}

it('keeps the elevation of a waypoint that has not moved', async () => {
  expect(await getSavedElevation({ name: 'Renamed' })).toBe(777);
});

it("takes the line's elevation after a move to within 30 m of it", async () => {
  expect(await getSavedElevation(offsetCoordinate(250, 29))).toBeCloseTo(125, 0);
});

it('clears the elevation after a move to more than 30 m from the line', async () => {
  expect(await getSavedElevation(offsetCoordinate(250, 31))).toBeNull();
});

it("gives a new waypoint on the line the line's elevation", async () => {
  expect(await getSavedElevation(createBlankWaypoint(offsetCoordinate(900)))).toBeCloseTo(190, 0);
});

it('takes the elevation of a line that is excluded from statistics', async () => {
  expect(await getSavedElevation(offsetCoordinate(500, 900))).toBe(333);
});
