import { buildSegment, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { simplifyLine } from '../simplifyLine';

/** Returns points 10 m apart northwards, each offset to the east by its value in metres. */
function buildPoints(eastOffsetsM: number[]) {
  return buildSegment(eastOffsetsM.map((eastM, index) => offsetCoordinate(index * 10, eastM)))
    .points;
}

it('drops a point that deviates by less than the tolerance', async () => {
  expect(await simplifyLine(buildPoints([0, 1.9, 0]), 2)).toEqual([0, 2]);
});

it('keeps a point that deviates by more than the tolerance', async () => {
  expect(await simplifyLine(buildPoints([0, 2.1, 0]), 2)).toEqual([0, 1, 2]);
});

it('keeps the turning point of an out-and-back line', async () => {
  const { points } = buildSegment([0, 50, 100, 50, 0].map(northM => offsetCoordinate(northM)));

  expect(await simplifyLine(points, 2)).toEqual([0, 2, 4]);
});

it('keeps each window boundary of a long straight line once', async () => {
  expect(await simplifyLine(buildPoints(Array(600).fill(0)), 2)).toEqual([0, 256, 512, 599]);
});

it('treats a line across the antimeridian as straight', async () => {
  const { points } = buildSegment(
    [179.99, 179.999, -179.999, -179.99].map(lon => ({ lat: 10, lon })),
  );

  expect(await simplifyLine(points, 2)).toEqual([0, 3]);
});
