import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
} from '../../../test/fixtures/buildSegments';
import { findGradeRuns } from '../findGradeRuns';

it('merges neighbouring buckets of one band', async () => {
  const path = await buildPath(
    buildSegment(buildNorthboundPoints([100, 100, 220, 100, undefined], 1000)),
  );
  expect(findGradeRuns(path, 0, 4000, 8)).toEqual([
    { band: 'flat', startFraction: 0, endFraction: 0.25 },
    { band: 'steep', startFraction: 0.25, endFraction: 0.75 },
    { band: null, startFraction: 0.75, endFraction: 1 },
  ]);
});
