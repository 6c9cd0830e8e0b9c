import { buildPath } from '../../../test/fixtures/buildSegments';
import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import { hasInnerPoint, offsetPointIndex } from '../handleIndexes';

describe('offsetPointIndex', () => {
  it('passes several points of a dense line', async () => {
    const path = await buildPath(buildMeridianSegment([0, 5, 10, 15, 20, 25, 30]));
    expect([offsetPointIndex(path, 3, -10), offsetPointIndex(path, 3, 10)]).toEqual([1, 5]);
  });

  it('moves by one point of a sparse line', async () => {
    const path = await buildPath(buildMeridianSegment([0, 1000, 2000, 3000, 4000]));
    expect([offsetPointIndex(path, 2, -10), offsetPointIndex(path, 2, 10)]).toEqual([1, 3]);
  });

  it('passes repeated coordinates', async () => {
    const path = await buildPath(buildMeridianSegment([0, 100, 100, 100, 200]));
    expect([offsetPointIndex(path, 2, -10), offsetPointIndex(path, 2, 10)]).toEqual([0, 4]);
  });

  it('stops at the ends of a segment', async () => {
    const path = await buildPath(
      buildMeridianSegment([0, 10, 20]),
      buildMeridianSegment([30, 40, 50]),
    );
    expect([offsetPointIndex(path, 0, 100), offsetPointIndex(path, 5, -100)]).toEqual([2, 3]);
  });

  it('continues from the end of a segment into the next one', async () => {
    const path = await buildPath(
      buildMeridianSegment([0, 10, 20]),
      buildMeridianSegment([30, 40, 50]),
    );
    expect([offsetPointIndex(path, 2, 10), offsetPointIndex(path, 3, -10)]).toEqual([4, 1]);
  });

  it('stays at the ends of the path', async () => {
    const path = await buildPath(buildMeridianSegment([0, 10, 20]));
    expect([offsetPointIndex(path, 0, -10), offsetPointIndex(path, 2, 10)]).toEqual([0, 2]);
  });
});

describe('hasInnerPoint', () => {
  it.each([
    [[0, 50, 100], true],
    [[0, 0, 100], false],
    [[0, 0, 0], false],
  ])('for points at %j m is %s', async (northOffsetsM, expected) => {
    const path = await buildPath(buildMeridianSegment(northOffsetsM));
    expect(hasInnerPoint(path, { startIndex: 0, endIndex: 2 })).toBe(expected);
  });
});
