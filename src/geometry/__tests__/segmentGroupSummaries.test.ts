import { sum } from 'd3-array';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { importContent } from '../../../dev/standIns/importContent';
import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { readSample } from '../../../test/fixtures/readSample';
import type { SegmentDraft } from '../../types/route';
import { measureSegments } from '../measureSegments';
import { computeGroupStats, listSegmentGroups } from '../segmentGroupSummaries';

/** Each segment has 3 points, is 2,000 m long and gains 100 m. */
async function listGroups(...overrides: Partial<SegmentDraft>[]) {
  const points = buildNorthboundPoints([500, 550, 600], 1000);
  return listSegmentGroups(
    await measureSegments(overrides.map(fields => buildSegment(points, fields))),
  );
}

describe('listSegmentGroups', () => {
  it('numbers the groups from 1 whatever their groupIndex', async () => {
    const groups = await listGroups({ groupIndex: 2 }, { groupIndex: 2 }, { groupIndex: 5 });
    expect(groups.map(group => group.number)).toEqual([1, 2]);
  });

  it('gives a group the path range of all its segments', async () => {
    const groups = await listGroups({ groupIndex: 0 }, { groupIndex: 1 }, { groupIndex: 1 });
    expect(groups[1].range).toEqual({ startIndex: 3, endIndex: 8 });
  });

  it('gives an excluded group no indexes in the path', async () => {
    const groups = await listGroups({ groupIndex: 0, isIncludedInStats: false }, { groupIndex: 1 });
    expect(groups.map(group => group.range)).toEqual([undefined, { startIndex: 0, endIndex: 2 }]);
  });
});

describe('computeGroupStats', () => {
  it('adds up the segments of a group without the gap between them', async () => {
    const [group] = await listGroups({ groupIndex: 0 }, { groupIndex: 0 });
    expect(await computeGroupStats(group)).toMatchObject({
      distanceM: expect.closeTo(4000),
      gainM: 200,
    });
  });

  it('measures an excluded group as if it were included', async () => {
    const [, group] = await listGroups(
      { groupIndex: 0 },
      { groupIndex: 1, isIncludedInStats: false },
    );
    expect(await computeGroupStats(group)).toMatchObject({
      distanceM: expect.closeTo(2000),
      gainM: 100,
    });
  });

  it('counts only the included segments of a partly included group', async () => {
    const [group] = await listGroups({ isIncludedInStats: false }, { isIncludedInStats: true });
    expect(await computeGroupStats(group)).toMatchObject({
      distanceM: expect.closeTo(2000),
      gainM: 100,
    });
  });

  it.each(['distanceM', 'gainM', 'lossM'] as const)(
    'adds up to the %s of the hut tour',
    async key => {
      const fileName = 'karwendel-hut-tour.gpx';
      const { route, segments } = await importContent(
        await createMemoryStorage(),
        fileName,
        readSample(fileName),
      );
      const groupStats = await Promise.all(listSegmentGroups(segments).map(computeGroupStats));
      expect(sum(groupStats, stats => stats[key])).toBeCloseTo(route.stats[key], 6);
    },
  );
});
