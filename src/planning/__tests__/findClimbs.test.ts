import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
} from '../../../test/fixtures/buildSegments';
import { findClimbs, getClimbCategory } from '../findClimbs';
import { resampleProfile } from '../resampleProfile';

type Slope = [lengthM: number, gradePercent: number];

/** Returns [startM, endM] of each climb of one segment that consists of these slopes. */
async function findClimbRanges(...slopes: Slope[]) {
  const risesM = Float64Array.from(
    slopes.flatMap(([lengthM, gradePercent]) => Array(lengthM / 50).fill(gradePercent / 2)),
  );
  const climbs = await findClimbs([{ startM: 0, stepM: 50, risesM }]);
  return climbs.map(({ startM, endM }) => [startM, endM]);
}

describe('findClimbs', () => {
  it('finds a climb of exactly 500 m at 3 percent', async () => {
    const path = await buildPath(buildSegment(buildNorthboundPoints([100, 115], 500)));
    expect(await findClimbs(await resampleProfile(path))).toEqual([
      { startM: 0, endM: expect.closeTo(500), heightM: expect.closeTo(15) },
    ]);
  });

  it('ignores an ascent shorter than 500 m', async () => {
    expect(await findClimbRanges([450, 12])).toEqual([]);
  });

  it('ignores an ascent below 3 percent', async () => {
    expect(await findClimbRanges([5000, 2.9])).toEqual([]);
  });

  it('leaves out a gentle approach', async () => {
    expect(await findClimbRanges([20_000, 1], [2000, 8])).toEqual([[20_000, 22_000]]);
  });

  it('merges across a short dip', async () => {
    expect(await findClimbRanges([1000, 6], [200, -5], [1000, 6])).toEqual([[0, 2200]]);
  });

  it('merges across a dip that has a small rise in it', async () => {
    const dip: Slope[] = [
      [200, 0],
      [50, 4],
      [200, 0],
    ];
    expect(await findClimbRanges([1000, 6], ...dip, [1000, 6])).toEqual([[0, 2450]]);
  });

  it('splits at a flat longer than 1 km', async () => {
    expect(await findClimbRanges([3000, 8], [1050, 0], [3000, 8])).toHaveLength(2);
  });

  it('splits at a dip deeper than 40 m', async () => {
    expect(await findClimbRanges([3000, 8], [450, -10], [3000, 8])).toHaveLength(2);
  });

  it('does not merge when the average would fall below 3 percent', async () => {
    expect(await findClimbRanges([1000, 3], [200, 0], [1000, 3])).toHaveLength(2);
  });

  it('ends at the top, before the small rises that follow it', async () => {
    expect(await findClimbRanges([2000, 8], [300, 0], [100, 4])).toEqual([[0, 2000]]);
  });

  it('does not join the climbs of two segments', async () => {
    const segment = buildSegment(buildNorthboundPoints([100, 160], 1000));
    expect(await findClimbs(await resampleProfile(await buildPath(segment, segment)))).toHaveLength(
      2,
    );
  });
});

describe('getClimbCategory', () => {
  it.each([
    [80, null],
    [81, '4'],
    [160, '4'],
    [161, '3'],
    [321, '2'],
    [641, '1'],
    [800, '1'],
    [801, 'HC'],
  ])('rates a climb of %d m as %s', (heightM, expectedCategory) => {
    expect(getClimbCategory({ startM: 0, endM: 20 * heightM, heightM })).toBe(expectedCategory);
  });
});
