import { createMemoryStorage, type MemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { buildExportContent } from '../../../test/fixtures/buildExportContent';
import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { createDerivedRoute } from '../createDerivedRoute';
import { loadRoutes } from '../loadRoutes';
import { getOriginalPath } from '../storage/paths';

const POINTS = buildNorthboundPoints([500, 560]);
const CONTENT = buildExportContent({ segments: [buildSegment(POINTS)] });
let storage: MemoryStorage;

beforeEach(async () => {
  storage = await createMemoryStorage();
});

it('stores a GPX original from which the route can be rebuilt', async () => {
  const route = await createDerivedRoute(storage, CONTENT);
  const original = storage.fileSystem.getFile(getOriginalPath(storage.fileSystem, route));
  expect((await importContent(storage, route.originalFileName, original)).route).toMatchObject({
    name: 'Tour',
    sourceFormat: 'gpx',
    stats: route.stats,
    originalSha256: route.originalSha256,
  });
});

it('cuts the name to 100 characters', async () => {
  const route = await createDerivedRoute(storage, { ...CONTENT, name: 'a'.repeat(120) });
  expect(route.name).toHaveLength(100);
});

it.each([
  ['fileSystem', 'appendBase64'],
  ['fileSystem', 'computeSha256'],
  ['fileSystem', 'moveFile'],
  ['database', 'transaction'],
])('leaves nothing behind when %s.%s fails', async (adapter, method) => {
  jest.spyOn(storage[adapter], method).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(createDerivedRoute(storage, CONTENT)).rejects.toThrow('ENOSPC');
  expect(await loadRoutes(storage)).toEqual([]);
  expect(storage.fileSystem.files.size).toBe(0);
});
