import {
  buildExportContent,
  buildWindingSegment,
} from '../../../../test/fixtures/buildExportContent';
import { buildSegment, buildWaypoint } from '../../../../test/fixtures/buildSegments';
import { summarizeExport } from '../summarizeExport';

const POINT = { lat: 47, lon: 11 };
const TIMED_POINT = { ...POINT, time: '2025-06-01T10:00:00Z' };
const LINE = buildSegment([POINT, POINT]);
const PARTLY_TIMED_LINE = buildSegment([POINT, TIMED_POINT]);

it('offers only the limits below the point count', async () => {
  const content = buildExportContent({ segments: [buildWindingSegment(3_000)] });
  expect(await summarizeExport(content, {})).toMatchObject({ pointLimits: [500, 1_000] });
});

it('reports a limit that the ends of the segments exceed', async () => {
  const content = buildExportContent({ segments: Array(300).fill(buildWindingSegment(3)) });
  const summary = await summarizeExport(content, { maxPointCount: 500 });
  expect(summary).toMatchObject({ pointCount: 600, exceedsPointLimit: true });
});

it.each([
  ['a plain track', { segments: [LINE] }, []],
  ['waypoints alone', { waypoints: [buildWaypoint()] }, []],
  ['a planned route', { segments: [{ ...LINE, kind: 'route' }] }, ['writesRoutesAsTracks']],
  [
    'a track and a waypoint',
    { segments: [LINE], waypoints: [buildWaypoint()] },
    ['omitsWaypoints'],
  ],
  ['a timed point', { segments: [PARTLY_TIMED_LINE] }, ['omitsTimestamps']],
  ['a timed waypoint', { waypoints: [buildWaypoint(TIMED_POINT)] }, ['omitsTimestamps']],
])('lists the flags that apply to %s', async (_, content, expectedFlags) => {
  const summary = await summarizeExport(buildExportContent(content), {});
  expect(summary.applicableFlags).toEqual(expectedFlags);
});

it.each([
  ['some points have a time', PARTLY_TIMED_LINE, {}, true],
  ['every point has a time', buildSegment([TIMED_POINT]), {}, false],
  ['no point has a time', LINE, {}, false],
  ['times are omitted anyway', PARTLY_TIMED_LINE, { omitsTimestamps: true }, false],
])('reports whether KML loses times when %s', async (_, segment, options, expected) => {
  const summary = await summarizeExport(buildExportContent({ segments: [segment] }), options);
  expect(summary.losesTimestampsInKml).toBe(expected);
});
