import {
  buildNorthboundPoints,
  buildSegment,
  offsetCoordinate,
} from '../../../test/fixtures/buildSegments';
import { buildRoutePath } from '../../geometry/buildRoutePath';
import { measureSegments } from '../../geometry/measureSegments';
import type { SegmentDraft } from '../../types/route';
import { listDailyRanges } from '../listDailyRanges';
import { resampleProfile } from '../resampleProfile';
import { buildSchedule, getArrivalMs } from '../schedule';
import { buildTimeline } from '../timeline';

const PACE = { activity: 'travel', flatSpeedKmh: 5 } as const;

function buildGroups(...lengthsKm: number[]) {
  return lengthsKm.map((lengthKm, groupIndex) =>
    buildSegment(buildNorthboundPoints([500, 500], lengthKm * 1000), { groupIndex }),
  );
}

async function buildDailySchedule(drafts: SegmentDraft[], startTime = '2027-06-12T07:00Z') {
  const segments = await measureSegments(drafts);
  const path = await buildRoutePath(segments);
  return buildSchedule(path, await buildTimeline(await resampleProfile(path), PACE), {
    startMs: Date.parse(startTime),
    timeZone: 'Europe/Vienna',
    legRanges: listDailyRanges(segments, path),
  });
}

it('starts the second group at the same time on the next day', async () => {
  const schedule = await buildDailySchedule(buildGroups(10, 20));
  expect(getArrivalMs(schedule, 15_000)).toBe(Date.parse('2027-06-13T08:00Z'));
});

it('reaches the point between two groups on the earlier day', async () => {
  const schedule = await buildDailySchedule(buildGroups(10, 20));
  expect(getArrivalMs(schedule, schedule.legs[1].startM + 1e-9)).toBe(
    Date.parse('2027-06-12T09:00Z'),
  );
});

it('keeps the clock time when daylight saving begins', async () => {
  const { legs } = await buildDailySchedule(buildGroups(10, 20), '2027-03-27T09:00+01:00');
  expect(legs[1].startMs).toBe(Date.parse('2027-03-28T09:00+02:00'));
});

it('gives a group of 30 hours two days', async () => {
  const { legs } = await buildDailySchedule(buildGroups(150, 20));
  expect(legs[1].startMs).toBe(Date.parse('2027-06-14T07:00Z'));
});

it('keeps the segments of one group on one day', async () => {
  const segments = buildGroups(10, 20).map(segment => ({ ...segment, groupIndex: 0 }));
  expect((await buildDailySchedule(segments)).legs).toHaveLength(1);
});

it('gives no day to a group that is excluded from statistics', async () => {
  const [first, second, third] = buildGroups(10, 20, 5);
  const { legs } = await buildDailySchedule([
    first,
    { ...second, isIncludedInStats: false },
    third,
  ]);
  expect(legs.at(-1)?.finishMs).toBe(Date.parse('2027-06-13T08:00Z'));
});

it('gives no day to a group of one point', async () => {
  const point = buildSegment([offsetCoordinate(0)], { groupIndex: 2 });
  expect((await buildDailySchedule([...buildGroups(10, 20), point])).legs).toHaveLength(2);
});

it.each([
  [60, 60],
  [61, 1],
])('plans %d groups as %d legs', async (groupCount, expectedLegCount) => {
  const { legs } = await buildDailySchedule(buildGroups(...Array(groupCount).fill(1)));
  expect(legs).toHaveLength(expectedLegCount);
});
