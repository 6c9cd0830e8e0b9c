import JSZip from 'jszip';
import {
  createMemoryStorage,
  type MemoryStorage,
} from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import {
  buildExportContent,
  buildWindingSegment,
} from '../../../../test/fixtures/buildExportContent';
import { readSample } from '../../../../test/fixtures/readSample';
import { CancellationError } from '../../../utils/CancellationError';
import { getExportContent } from '../exportContent';
import { exportRoute } from '../exportRoute';

const CONTENT = buildExportContent({ segments: [buildWindingSegment(20_000)] });
let storage: MemoryStorage;

beforeEach(async () => {
  storage = await createMemoryStorage();
});

function listTemporaryFiles() {
  return storage.fileSystem.listFiles(storage.fileSystem.temporaryDirectory);
}

describe.each([
  ['gpx', 'application/gpx+xml'],
  ['kml', 'application/vnd.google-earth.kml+xml'],
  ['kmz', 'application/vnd.google-earth.kmz'],
  ['geojson', 'application/geo+json'],
] as const)('%s', (format, mimeType) => {
  it('writes a temporary file named after the route', async () => {
    const file = await exportRoute(storage, CONTENT, { format });
    expect(file).toEqual({ name: `Tour.${format}`, mimeType, path: listTemporaryFiles()[0] });
  });

  it('writes in chunks of less than 512 KiB', async () => {
    const appendBase64 = jest.spyOn(storage.fileSystem, 'appendBase64');
    await exportRoute(storage, CONTENT, { format });
    const chunkLengths = appendBase64.mock.calls.map(([, base64]) => base64.length);
    expect(Math.max(...chunkLengths)).toBeLessThan(512 * 1024);
  });

  it('reports progress up to completion', async () => {
    const onProgress = jest.fn();
    await exportRoute(storage, CONTENT, { format }, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(expect.closeTo(1, 1));
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0.7 && controller.abort();
    await expect(
      exportRoute(storage, CONTENT, { format }, { onProgress, signal: controller.signal }),
    ).rejects.toThrow(CancellationError);
    expect(listTemporaryFiles()).toEqual([]);
  });

  it('leaves no file when the disk fills after the first chunk', async () => {
    const appendBase64 = storage.fileSystem.appendBase64.bind(storage.fileSystem);
    jest
      .spyOn(storage.fileSystem, 'appendBase64')
      .mockImplementationOnce(appendBase64)
      .mockRejectedValue(new Error('ENOSPC'));
    await expect(exportRoute(storage, CONTENT, { format })).rejects.toThrow('ENOSPC');
    expect(listTemporaryFiles()).toEqual([]);
  });
});

it('writes a KMZ with doc.kml as its only entry', async () => {
  const { path } = await exportRoute(storage, CONTENT, { format: 'kmz' });
  const archive = await JSZip.loadAsync(await storage.fileSystem.getFile(path).arrayBuffer());
  expect(Object.keys(archive.files)).toEqual(['doc.kml']);
});

it('keeps an earlier export of the same name', async () => {
  await exportRoute(storage, CONTENT, { format: 'gpx' });
  await exportRoute(storage, CONTENT, { format: 'gpx' });
  expect(listTemporaryFiles()).toHaveLength(2);
});

it('keeps the distance of the gravel sample within 2% at 1,000 points', async () => {
  const fileName = 'karwendel-gravel-round.kmz';
  const source = await importContent(storage, fileName, readSample(fileName));
  const { name, path } = await exportRoute(storage, getExportContent(source), {
    format: 'gpx',
    maxPointCount: 1_000,
  });
  const { route } = await importContent(storage, name, storage.fileSystem.getFile(path));
  expect(route.pointCount).toBe(1_000);
  expect(route.stats.distanceM / source.route.stats.distanceM).toBeGreaterThan(0.98);
});
