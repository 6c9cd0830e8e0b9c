import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
} from '../../../test/fixtures/buildSegments';
import { computeGradePercent, getGradeBand } from '../grade';

describe('computeGradePercent', () => {
  it('averages over a centred 50 m window', async () => {
    const path = await buildPath(buildSegment(buildNorthboundPoints([100, 100, 200], 1000)));
    expect(computeGradePercent(path, 1000)).toBeCloseTo(5);
  });

  it('is negative downhill', async () => {
    const path = await buildPath(buildSegment(buildNorthboundPoints([200, 120], 1000)));
    expect(computeGradePercent(path, 400)).toBeCloseTo(-8);
  });

  it('cuts the window at the end of a segment', async () => {
    const path = await buildPath(
      buildSegment(buildNorthboundPoints([100, 160], 1000)),
      buildSegment(buildNorthboundPoints([900, 900], 1000, 2000)),
    );
    expect(computeGradePercent(path, 995)).toBeCloseTo(6);
  });

  it('interpolates across a missing elevation', async () => {
    const path = await buildPath(buildSegment(buildNorthboundPoints([100, undefined, 120])));
    expect(computeGradePercent(path, 100)).toBeCloseTo(10);
  });

  it('is null before the first known elevation', async () => {
    const path = await buildPath(buildSegment(buildNorthboundPoints([undefined, 100, 120])));
    expect(computeGradePercent(path, 50)).toBeNull();
  });
});

describe('getGradeBand', () => {
  it.each([
    [2.99, 'flat'],
    [3, 'gentle'],
    [6, 'moderate'],
    [10, 'steep'],
    [15, 'steep'],
    [15.01, 'extreme'],
    [-12, 'steep'],
  ])('classifies %d percent as %s', (gradePercent, expectedBand) => {
    expect(getGradeBand(gradePercent)).toBe(expectedBand);
  });
});
