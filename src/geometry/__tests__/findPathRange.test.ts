import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
} from '../../../test/fixtures/buildSegments';
import { findPathRange } from '../findPathRange';

describe('findPathRange', () => {
  const segment = buildSegment(buildNorthboundPoints([1, 2, 3, 4]));

  it('includes the points on both sides of the stretch', async () => {
    expect(findPathRange(await buildPath(segment), 150, 160)).toEqual({
      startIndex: 1,
      endIndex: 2,
    });
  });

  it('stays inside the segment whose ends are those of the stretch', async () => {
    const path = await buildPath(segment, segment, segment);
    expect(findPathRange(path, 300, 600)).toEqual({ startIndex: 4, endIndex: 7 });
  });
});
