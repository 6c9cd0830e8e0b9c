import { createHash } from 'node:crypto';
import {
  createMemoryStorage,
  type MemoryStorage,
} from '../../../../dev/standIns/createMemoryStorage';
import { buildStraightGpx } from '../../../../test/fixtures/buildStraightGpx';
import { FALLBACK_NAMES } from '../../../../test/fixtures/parseFixture';
import type { ExternalFile } from '../../../platform/fileExchange';
import { StorageFullError } from '../../../platform/StorageFullError';
import { CancellationError } from '../../../utils/CancellationError';
import { loadRoutes } from '../../loadRoutes';
import { getOriginalPath } from '../../storage/paths';
import { importRoute, type ImportOptions } from '../importRoute';

const GPX = buildStraightGpx('Ridge');
const SIZE_LIMIT_BYTES = 52_428_800;

let storage: MemoryStorage;
let gpxFile: ExternalFile;

beforeEach(async () => {
  storage = await createMemoryStorage();
  gpxFile = storage.fileSystem.addExternalFile('ridge.gpx', GPX);
});

function importFile(file: ExternalFile, options: Partial<ImportOptions> = {}) {
  return importRoute(storage, file, { fallbackNames: FALLBACK_NAMES, ...options });
}

async function expectNothingStored() {
  expect(await loadRoutes(storage)).toEqual([]);
  expect(storage.fileSystem.listFiles('/app')).toEqual([]);
}

describe('the original', () => {
  it('is stored byte for byte', async () => {
    const bytes = Buffer.from(`\ufeff${buildStraightGpx('Hütte')}\r\n`, 'utf16le');

    const { route } = await importFile(storage.fileSystem.addExternalFile('hut.gpx', bytes));

    const original = storage.fileSystem.getFile(getOriginalPath(storage.fileSystem, route));
    expect(Buffer.from(await original.arrayBuffer())).toEqual(bytes);
  });

  it('has its SHA-256 recorded', async () => {
    const { route } = await importFile(gpxFile);

    expect(route.originalSha256).toBe(createHash('sha256').update(GPX).digest('hex'));
  });

  it('is named after the route when the file has no name', async () => {
    const { route } = await importFile({ ...gpxFile, name: null });

    expect(route.originalFileName).toBe('Ridge.gpx');
  });
});

describe('known content', () => {
  it('returns the existing route whatever the file name', async () => {
    const { route } = await importFile(gpxFile);

    expect(await importFile({ ...gpxFile, name: 'copy.gpx' })).toEqual({
      status: 'duplicate',
      route,
    });
  });

  it('is stored again with allowsDuplicate', async () => {
    await importFile(gpxFile);
    await importFile(gpxFile, { allowsDuplicate: true });

    expect(await loadRoutes(storage)).toHaveLength(2);
  });
});

describe('the size limit', () => {
  it('accepts a declared size at the limit', async () => {
    const result = await importFile({ ...gpxFile, sizeBytes: SIZE_LIMIT_BYTES });

    expect(result.status).toBe('saved');
  });

  it('rejects a declared size above the limit before copying', async () => {
    const copyFile = jest.spyOn(storage.fileSystem, 'copyFile');

    const result = importFile({ ...gpxFile, sizeBytes: SIZE_LIMIT_BYTES + 1 });

    await expect(result).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(copyFile).not.toHaveBeenCalled();
  });

  it('rejects an undeclared size above the limit before reading', async () => {
    const file = storage.fileSystem.addExternalFile('year.gpx', Buffer.alloc(SIZE_LIMIT_BYTES + 1));
    const readBase64 = jest.spyOn(storage.fileSystem, 'readBase64');

    const result = importFile({ ...file, sizeBytes: null });

    await expect(result).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(readBase64).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  it.each(['reading', 'parsing', 'saving'])('leaves nothing behind while %s', async abortPhase => {
    const controller = new AbortController();

    const result = importFile(gpxFile, {
      signal: controller.signal,
      onProgress: ({ phase }) => phase === abortPhase && controller.abort(),
    });

    await expect(result).rejects.toBeInstanceOf(CancellationError);
    await expectNothingStored();
  });
});

describe('failures', () => {
  it('refuses a file inside dataDirectory', async () => {
    const { route } = await importFile(gpxFile);

    const result = importFile({ ...gpxFile, path: getOriginalPath(storage.fileSystem, route) });

    await expect(result).rejects.toMatchObject({ reason: 'inaccessibleFile' });
  });

  it('reports an unreadable source as inaccessibleFile', async () => {
    await storage.fileSystem.remove(gpxFile.path);

    await expect(importFile(gpxFile)).rejects.toMatchObject({ reason: 'inaccessibleFile' });
  });

  it('reports a full disk during the copy as storageFailure', async () => {
    jest.spyOn(storage.fileSystem, 'copyFile').mockRejectedValue(new StorageFullError('/app/copy'));

    await expect(importFile(gpxFile)).rejects.toMatchObject({ reason: 'storageFailure' });
  });

  it('leaves nothing behind when the original cannot be moved', async () => {
    jest.spyOn(storage.fileSystem, 'moveFile').mockRejectedValue(new Error('EIO'));

    await expect(importFile(gpxFile)).rejects.toMatchObject({ reason: 'storageFailure' });
    await expectNothingStored();
  });

  it('leaves nothing behind when parsing fails', async () => {
    const file = storage.fileSystem.addExternalFile('ridge.gpx', GPX.slice(0, -20));

    await expect(importFile(file)).rejects.toMatchObject({ reason: 'malformedXml' });
    await expectNothingStored();
  });
});
