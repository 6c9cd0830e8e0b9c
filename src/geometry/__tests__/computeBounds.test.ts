import { buildSegment } from '../../../test/fixtures/buildSegments';
import { computeBounds } from '../computeBounds';

it('includes waypoints that lie outside the line', async () => {
  const { points } = buildSegment([
    { lat: 47, lon: 11 },
    { lat: 48, lon: 12 },
  ]);
  const bounds = await computeBounds([points], [{ lat: 46, lon: 13 }]);
  expect(bounds).toEqual({ minLat: 46, minLon: 11, maxLat: 48, maxLon: 13 });
});

it('crosses the antimeridian when that is narrower', async () => {
  const bounds = await computeBounds(
    [],
    [
      { lat: 0, lon: 170 },
      { lat: 1, lon: -175 },
    ],
  );
  expect(bounds).toMatchObject({ minLon: 170, maxLon: 185 });
});

it('does not cross the antimeridian when that is wider', async () => {
  const bounds = await computeBounds(
    [],
    [-100, -10, 10, 100].map(lon => ({ lat: 0, lon })),
  );
  expect(bounds).toMatchObject({ minLon: -100, maxLon: 100 });
});
