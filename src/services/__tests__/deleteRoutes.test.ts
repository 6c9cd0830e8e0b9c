import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { insertWeatherSample } from '../../../test/fixtures/insertWeatherSample';
import { readSample } from '../../../test/fixtures/readSample';
import type { Route } from '../../types/route';
import { deleteRoutes } from '../deleteRoutes';
import { loadRouteDetail, loadRoutes } from '../loadRoutes';
import { initializeStorage } from '../storage/initializeStorage';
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

describe('the launch after an interrupted deletion', () => {
  it('restores an original that moved before the commit', async () => {
    const { fileSystem } = storage;
    const moveFile = fileSystem.moveFile.bind(fileSystem);
    // As when the process ends: the file has moved, the rows roll back and nothing moves it back.
    jest.spyOn(fileSystem, 'moveFile').mockImplementationOnce(async (source, destination) => {
      await moveFile(source, destination);
      throw new Error('SIGKILL');
    });
    await expect(deleteRoutes(storage, [route])).rejects.toThrow('SIGKILL');

    await initializeStorage(storage);

    expect(fileSystem.listFiles('/app')).toEqual([getOriginalPath(fileSystem, route)]);
  });

  it('removes an original that remained after the commit', async () => {
    jest.spyOn(storage.fileSystem, 'remove').mockRejectedValueOnce(new Error('SIGKILL'));
    await deleteRoutes(storage, [route]);

    await initializeStorage(storage);

    expect(storage.fileSystem.listFiles('/app')).toEqual([]);
  });
});
