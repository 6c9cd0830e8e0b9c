import { serializeToText } from '../../../../test/fixtures/buildExportContent';
import { buildSegment, buildWaypoint } from '../../../../test/fixtures/buildSegments';
import type { ExportContent } from '../../../types/export';

const TIMED_POINT = { lat: 47, lon: 11, ele: 600, time: '2025-06-01T10:00:00Z' };
const PLAIN_POINT = { lat: 48, lon: 12 };

async function serializeFeatures(content: Partial<ExportContent>) {
  return JSON.parse(await serializeToText('geojson', content)).features;
}

it('writes a segment as a LineString with the longitude first', async () => {
  const [line] = await serializeFeatures({ segments: [buildSegment([TIMED_POINT, PLAIN_POINT])] });
  expect(line.geometry).toEqual({
    type: 'LineString',
    coordinates: [
      [11, 47, 600],
      [12, 48],
    ],
  });
});

it('writes a one-point segment as a Point', async () => {
  const [line] = await serializeFeatures({ segments: [buildSegment([PLAIN_POINT])] });
  expect(line.geometry).toEqual({ type: 'Point', coordinates: [12, 48] });
});

it('aligns the times with the positions', async () => {
  const [line] = await serializeFeatures({ segments: [buildSegment([PLAIN_POINT, TIMED_POINT])] });
  expect(line.properties.coordinateProperties.times).toEqual([null, '2025-06-01T10:00:00Z']);
});

it('omits the properties that have no value', async () => {
  const features = await serializeFeatures({
    segments: [buildSegment([PLAIN_POINT])],
    waypoints: [buildWaypoint()],
  });
  expect(features.map(feature => feature.properties)).toEqual([
    { kind: 'track', groupIndex: 0 },
    { kind: 'waypoint', name: 'Hut' },
  ]);
});

it('writes a waypoint as a Point with its text unchanged', async () => {
  const fields = { name: '007', description: '"a"\\\n🚴', symbol: 'Lodge', time: TIMED_POINT.time };
  expect(await serializeFeatures({ waypoints: [buildWaypoint({ ...fields, ele: 0 })] })).toEqual([
    {
      type: 'Feature',
      properties: { ...fields, kind: 'waypoint' },
      geometry: { type: 'Point', coordinates: [11, 47, 0] },
    },
  ]);
});
