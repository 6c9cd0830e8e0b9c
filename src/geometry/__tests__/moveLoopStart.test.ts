import fc from 'fast-check';
import {
  buildMeridianSegment,
  listNorthOffsetsM,
  listPoints,
  measureRoute,
  segmentsArbitrary,
} from '../../../test/fixtures/editedSegments';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import type { SegmentDraft } from '../../types/route';
import { moveLoopStart } from '../moveLoopStart';

async function moveDraftStart(drafts: SegmentDraft[], pointIndex: number) {
  const { segments, path } = await measureRoute(drafts);
  return moveLoopStart(segments, path, pointIndex);
}

it('keeps every point of any segments, without its timestamp', async () => {
  const property = fc.asyncProperty(segmentsArbitrary, fc.nat(), async (drafts, randomIndex) => {
    const { segments, path } = await measureRoute(drafts);
    fc.pre(path.pointCount >= 3);
    const movedSegments = moveLoopStart(segments, path, 1 + (randomIndex % (path.pointCount - 2)));

    const expectedKeys = listPoints(drafts).map(point => JSON.stringify({ ...point, time: NaN }));
    expect(new Set(listPoints(movedSegments).map(point => JSON.stringify(point)))).toEqual(
      new Set(expectedKeys),
    );
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('rotates a closed loop into one segment with the same edges', async () => {
  const ringArbitrary = fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 2 });
  const property = fc.asyncProperty(ringArbitrary, fc.nat(), async (ring, randomIndex) => {
    const pointIndex = 1 + (randomIndex % (ring.length - 1));
    const movedSegments = await moveDraftStart(
      [buildMeridianSegment([...ring, ring[0]])],
      pointIndex,
    );
    expect(listNorthOffsetsM(movedSegments)).toEqual([
      [...ring.slice(pointIndex), ...ring.slice(0, pointIndex + 1)],
    ]);
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('closes the gap between the old end and the old start', async () => {
  const movedSegments = await moveDraftStart([buildMeridianSegment([0, 500, 1000, 50])], 2);
  expect(listNorthOffsetsM(movedSegments)).toEqual([[1000, 50, 0, 500, 1000]]);
});

it('keeps the groups apart and numbers them in their new order', async () => {
  const drafts = [
    buildMeridianSegment([0, 500, 1000], { name: 'Out' }),
    buildMeridianSegment([1000, 0], { name: 'Back', groupIndex: 1 }),
  ];
  expect(await moveDraftStart(drafts, 1)).toMatchObject([
    { name: 'Out', groupIndex: 0 },
    { name: 'Back', groupIndex: 1 },
    { name: 'Out', groupIndex: 2 },
  ]);
});

it('puts an excluded segment after the loop, which stays one group', async () => {
  const drafts = [
    buildMeridianSegment([0, 1000, 0], { kind: 'route', isIncludedInStats: false }),
    buildMeridianSegment([0, 500, 1000, 0], { groupIndex: 1 }),
  ];
  expect(await moveDraftStart(drafts, 1)).toMatchObject([
    { kind: 'track', groupIndex: 0 },
    { kind: 'track', groupIndex: 0 },
    { kind: 'route', groupIndex: 1, isIncludedInStats: false },
  ]);
});

it.each([0, 2])('rejects index %i, which is already an end of the loop', async pointIndex => {
  await expect(moveDraftStart([buildMeridianSegment([0, 500, 0])], pointIndex)).rejects.toThrow(
    RangeError,
  );
});
