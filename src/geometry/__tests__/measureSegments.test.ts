import { buildSegment } from '../../../test/fixtures/buildSegments';
import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import { computeDistanceM } from '../distance';
import { measureSegments } from '../measureSegments';

describe('measureSegments', () => {
  it('continues cumDist across a gap and past an excluded segment', async () => {
    const segments = await measureSegments([
      buildMeridianSegment([0, 100]),
      buildMeridianSegment([0, 700], { isIncludedInStats: false }),
      buildMeridianSegment([900, 950]),
    ]);

    expect(Array.from(segments[2].points.cumDist, Math.round)).toEqual([100, 150]);
  });

  it.each([0, 47, -70, 89.99])(
    'measures a short step at latitude %d as haversine does',
    async lat => {
      const from = { lat, lon: 11 };
      const to = { lat: lat + 0.003, lon: 11.0039 };
      const [{ points }] = await measureSegments([buildSegment([from, to])]);
      expect(points.cumDist[1] / computeDistanceM(from, to)).toBeCloseTo(1, 8);
    },
  );
});
