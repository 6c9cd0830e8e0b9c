import { serializeToText } from '../../../../test/fixtures/buildExportContent';
import { buildSegment } from '../../../../test/fixtures/buildSegments';

const TIMED_POINT = { lat: 47, lon: 11, ele: 600, time: '2025-06-01T10:00:00Z' };
const PLAIN_POINT = { lat: 48, lon: 12 };

it('writes a gx:Track when every point has a time', async () => {
  const kml = await serializeToText('kml', { segments: [buildSegment([TIMED_POINT])] });
  expect(kml).toContain(
    '<gx:Track>\n<when>2025-06-01T10:00:00Z</when>\n<gx:coord>11 47 600</gx:coord>\n</gx:Track>',
  );
});

it('writes a LineString when a point has no time', async () => {
  const segments = [buildSegment([TIMED_POINT, PLAIN_POINT])];
  expect(await serializeToText('kml', { segments })).toContain(
    '<coordinates>\n11,47,600\n12,48\n</coordinates></LineString>',
  );
});

it.each([
  ['gx:MultiTrack', TIMED_POINT],
  ['MultiGeometry', PLAIN_POINT],
])('wraps the lines of one group in a %s', async (containerName, secondPoint) => {
  const segments = [buildSegment([TIMED_POINT]), buildSegment([secondPoint])];
  expect(await serializeToText('kml', { segments })).toContain(`<${containerName}>\n<gx:Track>`);
});

it('styles lines in blue, written as aabbggrr', async () => {
  const kml = await serializeToText('kml', { segments: [buildSegment([PLAIN_POINT])] });
  expect(kml).toMatch(/<Style id="line">.*<color>ffeb6325<.*<styleUrl>#line</s);
});
