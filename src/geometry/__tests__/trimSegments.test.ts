import fc from 'fast-check';
import {
  buildMeridianSegment,
  listNorthOffsetsM,
  listPoints,
  measureRoute,
  segmentsArbitrary,
} from '../../../test/fixtures/editedSegments';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import { computeRouteStats } from '../computeRouteStats';
import { measureSegments } from '../measureSegments';
import { trimSegments } from '../trimSegments';

const trimArbitrary = segmentsArbitrary
  .map(drafts => ({ drafts, points: listPoints(drafts.filter(draft => draft.isIncludedInStats)) }))
  .filter(({ points }) => points.length >= 2)
  .chain(route =>
    fc
      .uniqueArray(fc.nat(route.points.length - 1), { minLength: 2, maxLength: 2 })
      .map(indexes => ({
        ...route,
        range: { startIndex: Math.min(...indexes), endIndex: Math.max(...indexes) },
      })),
  );

it('keeps exactly the selected points', async () => {
  const property = fc.asyncProperty(trimArbitrary, async ({ drafts, points, range }) => {
    const { segments, path } = await measureRoute(drafts);
    expect(listPoints(trimSegments(segments, path, range))).toEqual(
      points.slice(range.startIndex, range.endIndex + 1),
    );
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('has the same distance and gain before and after it is measured for saving', async () => {
  const property = fc.asyncProperty(trimArbitrary, async ({ drafts, range }) => {
    const { segments, path } = await measureRoute(drafts);
    const trimmedSegments = trimSegments(segments, path, range);
    expect(await computeRouteStats(await measureSegments(trimmedSegments))).toMatchObject({
      distanceM: expect.closeTo(path.cumDist[range.endIndex] - path.cumDist[range.startIndex], 6),
      gainM: (await computeRouteStats(trimmedSegments)).gainM,
    });
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('keeps the gap between two segments', async () => {
  const { segments, path } = await measureRoute([
    buildMeridianSegment([0, 100, 200]),
    buildMeridianSegment([500, 600, 700]),
  ]);
  expect(listNorthOffsetsM(trimSegments(segments, path, { startIndex: 1, endIndex: 4 }))).toEqual([
    [100, 200],
    [500, 600],
  ]);
});

it('removes the segments excluded from statistics', async () => {
  const { segments, path } = await measureRoute([
    buildMeridianSegment([0, 200], { kind: 'route', isIncludedInStats: false }),
    buildMeridianSegment([0, 100, 200], { groupIndex: 1 }),
  ]);
  expect(trimSegments(segments, path, { startIndex: 0, endIndex: 1 })).toMatchObject([
    { kind: 'track', groupIndex: 0 },
  ]);
});

it('rejects a range of one point', async () => {
  const { segments, path } = await measureRoute([buildMeridianSegment([0, 100, 200])]);
  expect(() => trimSegments(segments, path, { startIndex: 1, endIndex: 1 })).toThrow(
    'startIndex (1) must be less than endIndex (1)',
  );
});
