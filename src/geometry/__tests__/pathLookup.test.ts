import { buildPath, buildSegment } from '../../../test/fixtures/buildSegments';
import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import { interpolateCoordinate, isLoop } from '../pathLookup';

describe('isLoop', () => {
  it.each([
    ['ends 199 m apart', true, [[0, 5000, 199]]],
    ['ends 201 m apart', false, [[0, 5000, 201]]],
    ['a straight line of 150 m', false, [[0, 75, 150]]],
    ['one edge and a point at its start', false, [[0, 5000], [0]]],
    ['no points', false, []],
  ])('for %s is %s', async (_, isExpected, lines) => {
    const path = await buildPath(
      ...lines.map(northOffsetsM => buildMeridianSegment(northOffsetsM)),
    );

    expect(isLoop(path)).toBe(isExpected);
  });
});

describe('interpolateCoordinate', () => {
  it('takes the short way across the antimeridian', async () => {
    const path = await buildPath(buildSegment([179, -179].map(lon => ({ lat: 0, lon }))));

    expect(interpolateCoordinate(path, 0.75 * path.distanceM).lon).toBeCloseTo(-179.5);
  });
});
