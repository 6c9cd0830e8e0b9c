import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import type { SegmentKind } from '../../types/route';
import { isRepeatOfTracks } from '../isRepeatOfTracks';

function buildLine(kind: SegmentKind, ...northOffsetsM: number[]) {
  return buildMeridianSegment(northOffsetsM, { kind });
}

describe('isRepeatOfTracks', () => {
  const track = buildLine('track', 0, 5000);

  it.each([
    [199, 5199, true],
    [201, 5000, false],
    [0, 5201, false],
    [5000, 0, false],
  ])('for a route from %d m to %d m beside a 5 km track is %s', (startM, endM, isExpected) => {
    expect(isRepeatOfTracks(buildLine('route', startM, endM), [track])).toBe(isExpected);
  });

  it('matches the start and the end against different tracks', () => {
    const tracks = [track, buildLine('track', 5000, 9000)];
    expect(isRepeatOfTracks(buildLine('route', 0, 9000), tracks)).toBe(true);
  });

  it('ignores a track of one point', () => {
    expect(isRepeatOfTracks(buildLine('route', 0, 900, 0), [buildLine('track', 0)])).toBe(false);
  });

  it('is false for a track', () => {
    expect(isRepeatOfTracks(track, [track, track])).toBe(false);
  });

  it('does not match a route against routes', () => {
    const route = buildLine('route', 0, 5000);
    expect(isRepeatOfTracks(route, [route])).toBe(false);
  });
});
