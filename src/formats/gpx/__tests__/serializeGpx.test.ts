import { serializeToText } from '../../../../test/fixtures/buildExportContent';
import { buildSegment, buildWaypoint } from '../../../../test/fixtures/buildSegments';

const POINT = { lat: 47, lon: 11 };

it('writes waypoints, routes and tracks in the order of the schema', async () => {
  const gpx = await serializeToText('gpx', {
    segments: [buildSegment([POINT]), buildSegment([POINT], { kind: 'route', groupIndex: 1 })],
    waypoints: [buildWaypoint()],
  });
  expect(gpx.match(/<(wpt|rte|trk)\b/g)).toEqual(['<wpt', '<rte', '<trk']);
});

it('writes the segments of one group in one trk', async () => {
  const segments = [0, 0, 1].map(groupIndex => buildSegment([POINT], { groupIndex }));
  const gpx = await serializeToText('gpx', { segments });
  expect(gpx.match(/<trk(seg)?>/g).join('')).toBe('<trk><trkseg><trkseg><trk><trkseg>');
});

it('writes the children of a waypoint in the order of the schema', async () => {
  const fields = { ele: 1922, time: '2025-06-01T10:00:00Z', description: 'Open', symbol: 'Lodge' };
  expect(await serializeToText('gpx', { waypoints: [buildWaypoint(fields)] })).toContain(
    '<wpt lat="47" lon="11"><ele>1922</ele><time>2025-06-01T10:00:00Z</time>' +
      '<name>Hut</name><desc>Open</desc><sym>Lodge</sym></wpt>',
  );
});

it('omits an unknown elevation and time', async () => {
  const gpx = await serializeToText('gpx', { segments: [buildSegment([POINT])] });
  expect(gpx).toContain('<trkpt lat="47" lon="11"></trkpt>');
});

it('writes an elevation of 0', async () => {
  const gpx = await serializeToText('gpx', { waypoints: [buildWaypoint({ ele: 0 })] });
  expect(gpx).toContain('<ele>0</ele>');
});

it('writes longitude 180 as -180', async () => {
  const gpx = await serializeToText('gpx', { segments: [buildSegment([{ lat: 0, lon: 180 }])] });
  expect(gpx).toContain('lon="-180"');
});

it('escapes text once', async () => {
  const gpx = await serializeToText('gpx', { name: '<a>&"]]>' });
  expect(gpx).toContain('<name>&lt;a&gt;&amp;"]]&gt;</name>');
});

it('removes the characters that XML forbids', async () => {
  const gpx = await serializeToText('gpx', { name: 'a\u0000\u000bb\uffff\ud83dc🚴' });
  expect(gpx).toContain('<name>abc🚴</name>');
});

it('writes no extensions for tracks that are all included in statistics', async () => {
  const segments = [0, 1].map(groupIndex => buildSegment([POINT], { groupIndex }));

  expect(await serializeToText('gpx', { segments })).not.toContain('extensions');
});
