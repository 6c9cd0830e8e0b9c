import {
  createMemoryStorage,
  type MemoryStorage,
} from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import { buildStraightGpx } from '../../../../test/fixtures/buildStraightGpx';
import { FALLBACK_NAMES } from '../../../../test/fixtures/parseFixture';
import type { ExternalFile } from '../../../platform/fileExchange';
import { getOriginalPath } from '../../storage/paths';
import { importExternalFile } from '../importExternalFile';

const GPX = buildStraightGpx('Ridge');

let storage: MemoryStorage;
let temporaryCopy: ExternalFile;

beforeEach(async () => {
  storage = await createMemoryStorage();
  temporaryCopy = storage.fileSystem.addExternalFile('ridge.gpx', GPX);
});

async function importFile(file: ExternalFile, signal?: AbortSignal) {
  const outcome = await importExternalFile(storage, file, {
    fallbackNames: FALLBACK_NAMES,
    signal,
  });
  return { status: outcome?.status ?? null, isKept: await storage.fileSystem.exists(file.path) };
}

it('removes a temporary copy after saving it', async () => {
  expect(await importFile(temporaryCopy)).toEqual({ status: 'saved', isKept: false });
});

it('removes a temporary copy after a failure', async () => {
  const file = { ...temporaryCopy, name: 'ridge.fit' };

  expect(await importFile(file)).toEqual({ status: 'failed', isKept: false });
});

it('removes a temporary copy after a cancellation', async () => {
  expect(await importFile(temporaryCopy, AbortSignal.abort())).toEqual({
    status: null,
    isKept: false,
  });
});

it('keeps the temporary copy of a duplicate', async () => {
  await importContent(storage, 'ridge.gpx', GPX);

  expect(await importFile(temporaryCopy)).toEqual({ status: 'duplicate', isKept: true });
});

it('keeps a file that is not a temporary copy', async () => {
  const file = { ...temporaryCopy, isTemporaryCopy: false };

  expect(await importFile(file)).toEqual({ status: 'saved', isKept: true });
});

it('never removes a stored original', async () => {
  const { route } = await importContent(storage, 'ridge.gpx', GPX);
  const file = { ...temporaryCopy, path: getOriginalPath(storage.fileSystem, route) };

  expect(await importFile(file)).toEqual({ status: 'failed', isKept: true });
});

it('never removes dataDirectory', async () => {
  const file = { ...temporaryCopy, path: storage.fileSystem.dataDirectory };

  expect(await importFile(file)).toEqual({ status: 'failed', isKept: true });
});
