import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import { buildGpxFixture } from '../../../../test/fixtures/buildGpxFixture';
import { exportOriginal } from '../exportOriginal';

const GPX = buildGpxFixture({ waypoints: [{ lat: 47, lon: 11 }] });

it('copies the original to temporary storage', async () => {
  const storage = await createMemoryStorage();
  const { fileSystem } = storage;
  await exportOriginal(storage, (await importContent(storage, 'a.gpx', GPX)).route);
  const [path] = fileSystem.listFiles(fileSystem.temporaryDirectory);
  expect(await fileSystem.getFile(path).text()).toBe(GPX);
});

it.each([
  ['TRACK 01.GPX', 'TRACK 01.gpx'],
  ['tour.gpx.xml', 'tour.gpx'],
  ['DOC-WA0001', 'DOC-WA0001.gpx'],
  ['misnamed.kmz', 'misnamed.gpx'],
  ['ride #4.gpx', 'ride 4.gpx'],
  ['../ride.gpx', '-ride.gpx'],
])('names the copy of %j %j', async (fileName, expectedName) => {
  const storage = await createMemoryStorage();
  const { route } = await importContent(storage, fileName, GPX);
  expect(await exportOriginal(storage, route)).toMatchObject({ name: expectedName });
});
