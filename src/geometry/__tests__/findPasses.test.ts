import { buildPath, buildSegment, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import { findPasses } from '../findPasses';

function buildMeridianPath(northOffsetsM: number[]) {
  return buildPath(buildMeridianSegment(northOffsetsM));
}

it('finds the closest approach between two distant points', async () => {
  const passes = findPasses(await buildMeridianPath([0, 2000]), offsetCoordinate(700, 40), 100);
  expect(passes).toEqual([
    { pointIndex: 0, distanceM: expect.closeTo(700, 0), offsetM: expect.closeTo(40, 0) },
  ]);
});

it('finds both passes of an out-and-back route', async () => {
  const path = await buildMeridianPath([0, 450, 500, 550, 1000, 550, 500, 450, 0]);
  const passes = findPasses(path, offsetCoordinate(500), 100);
  expect(passes.map(pass => Math.round(pass.distanceM))).toEqual([500, 1500]);
});

it('counts a stretch that stays within the radius once', async () => {
  const path = await buildMeridianPath([0, 500, 480, 520, 490, 1000]);
  expect(findPasses(path, offsetCoordinate(500), 100)).toHaveLength(1);
});

it('finds no pass beyond the radius', async () => {
  const path = await buildMeridianPath([0, 500, 1000]);
  expect(findPasses(path, offsetCoordinate(500, 101), 100)).toEqual([]);
});

it('finds no pass in the gap between segments', async () => {
  const path = await buildPath(
    buildSegment([offsetCoordinate(0), offsetCoordinate(100)]),
    buildSegment([offsetCoordinate(900), offsetCoordinate(1000)]),
  );
  expect(findPasses(path, offsetCoordinate(500), 100)).toEqual([]);
});
