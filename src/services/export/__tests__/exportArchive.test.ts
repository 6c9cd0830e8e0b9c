import JSZip from 'jszip';
import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import { readSample } from '../../../../test/fixtures/readSample';
import { CancellationError } from '../../../utils/CancellationError';
import { deleteRoutes } from '../../deleteRoutes';
import { buildArchiveFileName, exportArchive } from '../exportArchive';

const SAMPLES = ['nordkette-ridge-loop.gpx', 'innsbruck-old-town.kml', 'nordkette-ridge-loop.gpx'];

async function createLibrary() {
  const storage = await createMemoryStorage();
  const routes = [];
  for (const fileName of SAMPLES) {
    routes.push((await importContent(storage, fileName, readSample(fileName))).route);
  }
  return { storage, routes };
}

it('writes a backup whose files restore every route', async () => {
  const { storage, routes } = await createLibrary();
  const { path } = await exportArchive(storage, routes, 'backup.zip');
  const archive = await JSZip.loadAsync(await storage.fileSystem.getFile(path).arrayBuffer());
  const restoredRoutes = [];
  for (const entry of archive.file(/\.gpx$/)) {
    const { route } = await importContent(storage, entry.name, await entry.async('string'));
    restoredRoutes.push(route);
  }
  expect(restoredRoutes).toMatchObject(
    routes.map(({ name, stats, waypointCount }) => ({ name, stats, waypointCount })),
  );
});

it('leaves no file when it is cancelled', async () => {
  const { storage, routes } = await createLibrary();
  const controller = new AbortController();
  const task = { onProgress: () => controller.abort(), signal: controller.signal };
  await expect(exportArchive(storage, routes, 'a.zip', task)).rejects.toThrow(CancellationError);
  expect(storage.fileSystem.listFiles(storage.fileSystem.temporaryDirectory)).toEqual([]);
});

it('rejects instead of omitting a route that cannot be loaded', async () => {
  const { storage, routes } = await createLibrary();
  await deleteRoutes(storage, [routes[1]]);
  await expect(exportArchive(storage, routes, 'a.zip')).rejects.toThrow(routes[1].id);
});

it('names the archive after the local date', () => {
  expect(buildArchiveFileName(new Date(2027, 0, 9, 23, 59))).toBe('Crestline 2027-01-09.zip');
});
