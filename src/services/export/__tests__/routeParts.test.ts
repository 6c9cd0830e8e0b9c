import { range, sum } from 'd3-array';
import JSZip from 'jszip';
import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import {
  buildExportContent,
  buildWindingSegment,
} from '../../../../test/fixtures/buildExportContent';
import {
  buildNorthboundPoints,
  buildSegment,
  buildWaypoint,
} from '../../../../test/fixtures/buildSegments';
import type { ExportContent } from '../../../types/export';
import type { RouteDetail } from '../../../types/route';
import { createDerivedRoute } from '../../createDerivedRoute';
import { exportArchive } from '../exportArchive';

jest.mock('../../../constants/limits', () => ({
  ...jest.requireActual('../../../constants/limits'),
  MAX_FILE_SIZE_BYTES: 20_000,
}));

/** Two segments of 30 km, which take about 40,000 bytes in GPX. */
const OVERSIZED_SEGMENTS = [0, 50_000].map(startM =>
  buildSegment(buildNorthboundPoints(Array(301).fill(1234.5678), 100, startM)),
);

/** Stores the content as a route, archives it and imports every file of the archive. */
async function restoreFromArchive(content: Partial<ExportContent>) {
  const storage = await createMemoryStorage();
  const route = await createDerivedRoute(storage, buildExportContent(content));
  const { path } = await exportArchive(storage, [route], 'backup.zip');
  const archive = await JSZip.loadAsync(await storage.fileSystem.getFile(path).arrayBuffer());
  const details: RouteDetail[] = [];
  for (const entry of Object.values(archive.files)) {
    details.push(await importContent(storage, entry.name, await entry.async('string')));
  }
  return details;
}

it('keeps a route whose GPX is within the import limit in one file', async () => {
  const details = await restoreFromArchive({ segments: [buildWindingSegment(250)] });

  expect(details.map(({ route }) => route.name)).toEqual(['Tour']);
});

describe('a route whose GPX exceeds the import limit', () => {
  it('is restored as numbered parts', async () => {
    const details = await restoreFromArchive({ segments: OVERSIZED_SEGMENTS });

    expect(details.map(({ route }) => route.name)).toEqual([
      'Tour (1/3)',
      'Tour (2/3)',
      'Tour (3/3)',
    ]);
  });

  it('keeps its distance across the parts', async () => {
    const details = await restoreFromArchive({ segments: OVERSIZED_SEGMENTS });

    expect(sum(details, ({ route }) => route.stats.distanceM)).toBeCloseTo(60_000);
  });

  it('keeps each waypoint once', async () => {
    const names = range(500).map(String);
    const details = await restoreFromArchive({
      waypoints: names.map(name => buildWaypoint({ name })),
    });

    expect(details.flatMap(({ waypoints }) => waypoints.map(({ name }) => name))).toEqual(names);
  });
});
