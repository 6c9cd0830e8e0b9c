import fc from 'fast-check';
import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import { STORAGE_PROPERTY_PARAMETERS } from '../../../../test/fixtures/propertyParameters';
import { contentArbitrary } from '../../../../test/fixtures/routeArbitraries';
import { computeRouteStats } from '../../../geometry/computeRouteStats';
import { measureSegments } from '../../../geometry/measureSegments';
import type { ExportContent } from '../../../types/export';
import type { RouteDetail, SourceFormat } from '../../../types/route';
import { exportRoute } from '../exportRoute';

async function assertRoundTrip(
  format: SourceFormat,
  expectSame: (imported: RouteDetail, content: ExportContent) => Promise<void>,
) {
  const storage = await createMemoryStorage();
  const property = fc.asyncProperty(contentArbitrary, async content => {
    const { name, path } = await exportRoute(storage, content, { format });
    await expectSame(await importContent(storage, name, storage.fileSystem.getFile(path)), content);
  });
  await fc.assert(property, STORAGE_PROPERTY_PARAMETERS);
}

describe.each(['gpx', 'kml', 'kmz'] as const)('importing a %s export', format => {
  it('preserves the points, groups and kinds', () =>
    assertRoundTrip(format, async ({ segments }, content) => {
      expect(segments).toEqual(await measureSegments(content.segments));
    }));

  it('preserves the waypoints', () =>
    assertRoundTrip(format, async ({ waypoints }, content) => {
      expect(waypoints).toEqual(
        content.waypoints.map(waypoint => ({ ...waypoint, id: expect.any(String) })),
      );
    }));

  it('preserves the name and statistics', () =>
    assertRoundTrip(format, async ({ route }, content) => {
      const stats = await computeRouteStats(await measureSegments(content.segments));
      expect(route).toMatchObject({ name: content.name, stats });
    }));
});

it('preserves the activity through GPX', () =>
  assertRoundTrip('gpx', async ({ route }, content) => {
    expect(route.activityHint).toBe(content.activityHint);
  }));
