import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { measureSegments } from '../measureSegments';
import { smoothElevations } from '../smoothElevations';

async function listSmoothedElevations(elevations: (number | undefined)[]) {
  const [{ points }] = await measureSegments([buildSegment(buildNorthboundPoints(elevations))]);
  return [...(await smoothElevations(points))];
}

it('narrows the window to three points and to one point at each end', async () => {
  expect(await listSmoothedElevations([10, 40, 10, 70, 10])).toEqual([10, 20, 28, 30, 10]);
});

it('averages across a missing elevation and leaves it missing', async () => {
  expect(await listSmoothedElevations([10, undefined, 40, 10])).toEqual([10, NaN, 20, 10]);
});

it('continues the window from one chunk of a long segment into the next', async () => {
  const elevations = Array.from({ length: 25_000 }, (_, index) => (index % 5 === 0 ? 150 : 100));

  const smoothedElevations = await listSmoothedElevations(elevations);

  expect(new Set(smoothedElevations.slice(2, -2))).toEqual(new Set([110]));
});
