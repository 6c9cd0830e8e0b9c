import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import type { SegmentDraft, SegmentKind } from '../../types/route';
import * as distance from '../distance';
import { findRepeatsOfTracks } from '../findRepeatsOfTracks';

function buildLine(kind: SegmentKind, ...northOffsetsM: number[]) {
  return buildMeridianSegment(northOffsetsM, { kind });
}

async function isRepeat(segment: SegmentDraft, otherSegments: SegmentDraft[]) {
  return (await findRepeatsOfTracks([segment, ...otherSegments])).has(segment);
}

describe('findRepeatsOfTracks', () => {
  const track = buildLine('track', 0, 5000);

  it.each([
    [199, 5199, true],
    [-199, 4801, true],
    [201, 5000, false],
    [0, 5201, false],
    [5000, 0, false],
  ])(
    'finds a route from %d m to %d m beside a 5 km track: %s',
    async (startM, endM, isExpected) => {
      expect(await isRepeat(buildLine('route', startM, endM), [track])).toBe(isExpected);
    },
  );

  it('matches the start and the end against different tracks', async () => {
    const tracks = [track, buildLine('track', 5000, 9000)];
    expect(await isRepeat(buildLine('route', 0, 9000), tracks)).toBe(true);
  });

  it('ignores a track of one point', async () => {
    expect(await isRepeat(buildLine('route', 0, 900, 0), [buildLine('track', 0)])).toBe(false);
  });

  it('does not return a track', async () => {
    expect(await isRepeat(track, [buildLine('track', 0, 5000)])).toBe(false);
  });

  it('does not match a route against routes', async () => {
    expect(await isRepeat(buildLine('route', 0, 5000), [buildLine('route', 0, 5000)])).toBe(false);
  });

  it('compares a route only with the tracks near it', async () => {
    const segments = Array.from({ length: 1_000 }, (_, index) => index * 1_000).flatMap(startM => [
      buildLine('route', startM, startM + 500),
      buildLine('track', startM, startM + 500),
    ]);
    const computeDistanceM = jest.spyOn(distance, 'computeDistanceM');
    expect((await findRepeatsOfTracks(segments)).size).toBe(1_000);
    expect(computeDistanceM).toHaveBeenCalledTimes(2_000);
  });
});
