import { createMemoryStorage } from '../../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../../dev/standIns/importContent';
import { buildGpxFixture } from '../../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../../test/fixtures/buildSegments';
import { buildGroupExportContent } from '../exportContent';

it('includes in statistics a group that its route excludes', async () => {
  const points = buildNorthboundPoints([500, 560]);
  const gpx = buildGpxFixture({ routes: [points], tracks: [points] });
  const detail = await importContent(await createMemoryStorage(), 'tour.gpx', gpx);
  const excludedGroup = detail.segments.filter(segment => !segment.isIncludedInStats);

  const { segments } = await buildGroupExportContent(detail, excludedGroup, 'Plan');

  expect(segments).toMatchObject([{ kind: 'route', isIncludedInStats: true }]);
});
