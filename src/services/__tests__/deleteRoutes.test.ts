import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { insertWeatherSample } from '../../../test/fixtures/insertWeatherSample';
import { readSample } from '../../../test/fixtures/readSample';
import type { Route } from '../../types/route';
import { deleteRoutes } from '../deleteRoutes';
import { loadRouteDetail, loadRoutes } from '../loadRoutes';
import { getOriginalPath } from '../storage/paths';

let storage: MemoryStorage;
let route: Route;

function importSample() {
  return importContent(storage, 'route.gpx', readSample('zirbenweg-planned.gpx'));
}

beforeEach(async () => {
  storage = await createMemoryStorage();
  ({ route } = await importSample());
  await insertWeatherSample(storage, route.id);
});

it.each(['routes', 'segments', 'points', 'waypoints', 'weatherSamples'])(
  'removes the rows in %s',
  async table => {
    await deleteRoutes(storage, [route]);
    expect(await storage.database.execute(`SELECT * FROM ${table}`)).toEqual([]);
  },
);

it('leaves no copy of the original', async () => {
  await deleteRoutes(storage, [route]);
  expect(storage.fileSystem.listFiles('/app')).toEqual([]);
});

it('deletes a route whose original is absent', async () => {
  await storage.fileSystem.remove(getOriginalPath(storage.fileSystem, route));
  await deleteRoutes(storage, [route]);
  expect(await loadRoutes(storage)).toEqual([]);
});

it('leaves other routes intact', async () => {
  const other = await importSample();
  await deleteRoutes(storage, [route]);
  expect(await loadRouteDetail(storage, other.route.id)).toEqual(other);
});
