import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { initializeStorage } from '../initializeStorage';

it('clears the temporary files and no others', async () => {
  const storage = await createMemoryStorage();
  const { fileSystem } = storage;
  const originalPath = `${fileSystem.dataDirectory}/originals/unreferenced.gpx`;
  fileSystem.files.set(originalPath, new Blob([]));
  fileSystem.files.set(`${fileSystem.temporaryDirectory}/export.gpx`, new Blob([]));

  await initializeStorage(storage);

  expect([...fileSystem.files.keys()]).toEqual([originalPath]);
});
