import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../test/fixtures/buildSegments';
import type { RouteDetail } from '../../types/route';
import { deleteRoutes } from '../deleteRoutes';
import { duplicateRoute } from '../duplicateRoute';
import { editRoute } from '../editRoute';
import { loadRoutes } from '../loadRoutes';
import { requireRouteDetail } from '../requireRouteDetail';
import { getOriginalPath } from '../storage/paths';

const GPX = buildGpxFixture({
  tracks: [buildNorthboundPoints([500, 560])],
  waypoints: [{ lat: 47, lon: 11, name: 'Hut' }],
});
let storage: MemoryStorage;
let source: RouteDetail;

beforeEach(async () => {
  storage = await createMemoryStorage();
  source = await importContent(storage, 'tour.gpx', GPX);
});

it('stores the same content under the new name', async () => {
  const { id } = await duplicateRoute(storage, source, 'Copy');
  expect(await requireRouteDetail(storage, id)).toMatchObject({
    route: { name: 'Copy', originalFileName: 'tour.gpx' },
    segments: source.segments,
    waypoints: [{ name: 'Hut' }],
  });
});

it('copies the plan', async () => {
  const plan = { plannedStartAt: '2027-06-12T07:00:00.000Z', isOneGroupPerDay: true };
  const planned = { ...source, route: { ...source.route, ...plan } };
  const { id } = await duplicateRoute(storage, planned, 'Copy');
  expect((await requireRouteDetail(storage, id)).route).toMatchObject(plan);
});

it('keeps its original when the source is deleted', async () => {
  const copy = await duplicateRoute(storage, source, 'Copy');
  await deleteRoutes(storage, [source.route]);
  const original = storage.fileSystem.getFile(getOriginalPath(storage.fileSystem, copy));
  expect(await original.text()).toBe(GPX);
});

it('marks the copy of an edited route as edited', async () => {
  const edited = await editRoute(storage, source, { waypoints: [] });
  expect(await duplicateRoute(storage, edited, 'Copy')).toMatchObject({ editVersion: 1 });
});

it('copies a route whose last waypoint was deleted', async () => {
  const empty = await editRoute(storage, source, { segments: [], waypoints: [] });

  expect((await duplicateRoute(storage, empty, 'Copy')).bounds).toEqual(source.route.bounds);
});

it.each([
  ['fileSystem', 'copyFile'],
  ['fileSystem', 'moveFile'],
  ['database', 'transaction'],
])('leaves nothing behind when %s.%s fails', async (adapter, method) => {
  const expectedPaths = [...storage.fileSystem.files.keys()];
  jest.spyOn(storage[adapter], method).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(duplicateRoute(storage, source, 'Copy')).rejects.toThrow('ENOSPC');
  expect(await loadRoutes(storage)).toEqual([source.route]);
  expect([...storage.fileSystem.files.keys()]).toEqual(expectedPaths);
});
