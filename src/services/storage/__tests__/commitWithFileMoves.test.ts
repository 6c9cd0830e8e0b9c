import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { commitWithFileMoves } from '../commitWithFileMoves';

it('moves the other files back when one cannot move back', async () => {
  const storage = await createMemoryStorage();
  const { fileSystem } = storage;
  const moves = ['first', 'second', 'absent'].map(name => ({
    source: `/app/data/originals/${name}`,
    destination: `/app/data/${name}`,
  }));
  fileSystem.files.set(moves[0].source, new Blob([])).set(moves[1].source, new Blob([]));
  const moveFile = fileSystem.moveFile.bind(fileSystem);
  jest
    .spyOn(fileSystem, 'moveFile')
    .mockImplementation((source, destination) =>
      destination === moves[0].source
        ? Promise.reject(new Error('EIO'))
        : moveFile(source, destination),
    );

  await expect(commitWithFileMoves(storage, moves, async () => {})).rejects.toThrow('ENOENT');

  expect(await fileSystem.exists(moves[1].source)).toBe(true);
});
