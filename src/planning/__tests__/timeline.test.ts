import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
} from '../../../test/fixtures/buildSegments';
import { buildRoutePath } from '../../geometry/buildRoutePath';
import { measureSegments } from '../../geometry/measureSegments';
import type { Activity, SegmentDraft } from '../../types/route';
import { estimateGroupDurations } from '../estimateGroupDurations';
import { getPace } from '../pace';
import { resampleProfile } from '../resampleProfile';
import { buildTimeline, getElapsedS } from '../timeline';

async function estimateSegments(activity: Activity, ...segments: SegmentDraft[]) {
  return buildTimeline(await resampleProfile(await buildPath(...segments)), getPace(activity, {}));
}

function buildLine(...parameters: Parameters<typeof buildNorthboundPoints>) {
  return buildSegment(buildNorthboundPoints(...parameters));
}

describe('buildTimeline', () => {
  it('hikes 6 km up 1,000 m and back down in 4 h 30 min', async () => {
    const { durationS } = await estimateSegments('hiking', buildLine([500, 1500, 500], 6000));
    expect(Math.round(durationS / 60)).toBe(270);
  });

  it('runs 1 km with 100 m of ascent as 1,792 m of flat', async () => {
    const { durationS } = await estimateSegments('running', buildLine([100, 200], 1000));
    expect(durationS).toBeCloseTo(645.12);
  });

  it('treats a line without elevation as flat', async () => {
    const { durationS } = await estimateSegments(
      'cycling',
      buildLine([undefined, undefined], 11_000),
    );
    expect(durationS).toBeCloseTo(1800);
  });

  it('adds no time for the distance or the height between two segments', async () => {
    const segments = [buildLine([100, 100], 1000), buildLine([900, 900], 1000, 5000)];
    expect((await estimateSegments('running', ...segments)).durationS).toBeCloseTo(720);
  });

  it('counts an elevation spike as a grade of 100 percent', async () => {
    const { durationS } = await estimateSegments('running', buildLine([100, 5000], 50));
    expect(durationS).toBeCloseTo(18 * 8.92);
  });

  it('takes no time for a single point', async () => {
    expect((await estimateSegments('hiking', buildLine([100]))).durationS).toBe(0);
  });

  it('takes no time without a line', async () => {
    expect((await estimateSegments('hiking')).durationS).toBe(0);
  });
});

describe('getElapsedS', () => {
  it('follows the speed of each part of the route', async () => {
    const timeline = await estimateSegments('running', buildLine([100, 200, 200], 1000));
    expect(getElapsedS(timeline, 1525)).toBeCloseTo(645.12 + 189);
  });
});

describe('estimateGroupDurations', () => {
  async function estimateGroups(...drafts: SegmentDraft[]) {
    const segments = await measureSegments(drafts);
    const profile = await resampleProfile(await buildRoutePath(segments));
    return estimateGroupDurations(segments, profile, getPace('running', {}));
  }
  const flatKilometre = buildLine([100, 100], 1000);

  it('adds up the segments of a group', async () => {
    const later = { ...flatKilometre, groupIndex: 1 };
    expect((await estimateGroups(flatKilometre, later, later)).get(1)).toBeCloseTo(720);
  });

  it('estimates a group that is excluded from statistics', async () => {
    const excluded = { ...buildLine([100, 200], 1000), groupIndex: 1, isIncludedInStats: false };
    expect((await estimateGroups(flatKilometre, excluded)).get(1)).toBeCloseTo(645.12);
  });
});
