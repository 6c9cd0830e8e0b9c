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

it('turns on auto_vacuum in a new database', async () => {
  const { database } = await createMemoryStorage();
  expect(await database.execute('PRAGMA auto_vacuum')).toEqual([{ auto_vacuum: 1 }]);
});

it('opens a current database without a write, which a full disk would refuse', async () => {
  const storage = await createMemoryStorage();
  await storage.database.execute('PRAGMA query_only = ON');
  await expect(initializeStorage(storage)).resolves.toBeUndefined();
});
