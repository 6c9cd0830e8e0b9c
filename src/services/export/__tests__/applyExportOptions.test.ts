import { buildExportContent } from '../../../../test/fixtures/buildExportContent';
import {
  buildSegment,
  buildWaypoint,
  offsetCoordinate,
} from '../../../../test/fixtures/buildSegments';
import { applyExportOptions } from '../applyExportOptions';

const time = '2025-06-01T10:00:00Z';
const LINE = [offsetCoordinate(0), offsetCoordinate(1_000)];
const OTHER_LINE = [offsetCoordinate(5_000), offsetCoordinate(6_000)];
const TRACK = buildSegment(LINE.map(point => ({ ...point, time })));
const CONTENT = buildExportContent({ segments: [TRACK], waypoints: [buildWaypoint({ time })] });

it('changes nothing by default', async () => {
  expect(await applyExportOptions(CONTENT, {})).toEqual(CONTENT);
});

it('omits the waypoints', async () => {
  const result = await applyExportOptions(CONTENT, { omitsWaypoints: true });
  expect(result).toEqual({ ...CONTENT, waypoints: [] });
});

it('omits the times of points and waypoints', async () => {
  expect(await applyExportOptions(CONTENT, { omitsTimestamps: true })).toEqual(
    buildExportContent({ segments: [buildSegment(LINE)], waypoints: [buildWaypoint()] }),
  );
});

describe('writesRoutesAsTracks', () => {
  it.each([
    ['converts a route that goes elsewhere', OTHER_LINE, false, ['track', 'track']],
    ['omits a route that repeats a track', LINE, false, ['track']],
    ['converts a repeat that counts in the statistics', LINE, true, ['track', 'track']],
  ])('%s', async (_, points, isIncludedInStats, expectedKinds) => {
    const route = buildSegment(points, { kind: 'route', groupIndex: 1, isIncludedInStats });
    const content = buildExportContent({ segments: [TRACK, route] });
    const { segments } = await applyExportOptions(content, { writesRoutesAsTracks: true });
    expect(segments.map(segment => segment.kind)).toEqual(expectedKinds);
  });
});
