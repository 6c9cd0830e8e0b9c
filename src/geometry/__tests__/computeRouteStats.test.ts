import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import type { SegmentDraft } from '../../types/route';
import { computeRouteStats } from '../computeRouteStats';
import { measureSegments } from '../measureSegments';

async function computeStats(...segments: SegmentDraft[]) {
  return computeRouteStats(await measureSegments(segments));
}

function buildTimedSegment(times: string[]) {
  return buildSegment(times.map(time => ({ lat: 47, lon: 11, time: `2026-06-01T${time}Z` })));
}

describe('distance', () => {
  it('is 111,195 m for one degree of latitude', async () => {
    const stats = await computeStats(
      buildSegment([
        { lat: 0, lon: 0 },
        { lat: 1, lon: 0 },
      ]),
    );
    expect(stats.distanceM).toBeCloseTo(111_194.93, 1);
  });

  it('takes the short way across the antimeridian', async () => {
    const stats = await computeStats(
      buildSegment([
        { lat: 0, lon: 179.5 },
        { lat: 0, lon: -179.5 },
      ]),
    );
    expect(stats.distanceM).toBeCloseTo(111_194.93, 1);
  });

  it('excludes the gap between segments', async () => {
    const stats = await computeStats(
      buildSegment(buildNorthboundPoints([5, 5])),
      buildSegment(buildNorthboundPoints([5, 5], 100, 9000)),
    );
    expect(stats.distanceM).toBeCloseTo(200);
  });

  it('excludes a segment without isIncludedInStats', async () => {
    const points = buildNorthboundPoints([5, 5]);
    const stats = await computeStats(
      buildSegment(points),
      buildSegment(points, { isIncludedInStats: false }),
    );
    expect(stats.distanceM).toBeCloseTo(100);
  });
});

describe('gain and loss', () => {
  it.each([
    ['keep the values of both ends', [100, 160], 100, 60, 0],
    ['average a spike over five points', [100, 100, 100, 150, 100, 100, 100], 100, 10, 10],
    ['do not average across steps over 500 m', [100, 100, 100, 150, 100, 100, 100], 501, 50, 50],
    ['ignore moves below 3 m', [100, 102, 100, 102.9, 100], 600, 0, 0],
    ['count a move of exactly 3 m', [100, 103, 100], 600, 3, 3],
    [
      'run from the extreme before the first leg to the last extreme',
      [102, 100, 110, 108],
      600,
      10,
      0,
    ],
    ['continue a leg through a dip below 3 m', [100, 110, 108, 120], 600, 20, 0],
    ['skip missing elevations', [undefined, 100, undefined, 140], 100, 40, 0],
  ])('%s', async (_, elevations, stepM, gainM, lossM) => {
    const stats = await computeStats(buildSegment(buildNorthboundPoints(elevations, stepM)));
    expect(stats).toMatchObject({ gainM, lossM });
  });

  it('exclude the height difference between segments', async () => {
    const stats = await computeStats(
      buildSegment(buildNorthboundPoints([100, 100])),
      buildSegment(buildNorthboundPoints([900, 900], 100, 200)),
    );
    expect(stats.gainM).toBe(0);
  });
});

describe('elevation range', () => {
  it('uses unsmoothed values', async () => {
    const stats = await computeStats(buildSegment(buildNorthboundPoints([100, 90, 150, 100, 100])));
    expect(stats).toMatchObject({ minEleM: 90, maxEleM: 150, hasElevation: true });
  });

  it('is null without elevations', async () => {
    const stats = await computeStats(buildSegment(buildNorthboundPoints([undefined, undefined])));
    expect(stats).toMatchObject({ minEleM: null, maxEleM: null, hasElevation: false });
  });
});

describe('duration', () => {
  it('is the latest minus the earliest time, in any order', async () => {
    const stats = await computeStats(buildTimedSegment(['10:05:00', '10:10:00', '10:00:00']));
    expect(stats.durationS).toBe(600);
  });

  it('is null when all times are equal', async () => {
    const stats = await computeStats(buildTimedSegment(['10:00:00', '10:00:00']));
    expect(stats.durationS).toBeNull();
  });
});
