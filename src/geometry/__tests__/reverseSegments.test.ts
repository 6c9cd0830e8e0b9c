import fc from 'fast-check';
import {
  buildMeridianSegment,
  listPoints,
  segmentsArbitrary,
} from '../../../test/fixtures/editedSegments';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import { computeRouteStats } from '../computeRouteStats';
import { measureSegments } from '../measureSegments';
import { reverseSegments } from '../reverseSegments';

it('swaps gain and loss', async () => {
  const property = fc.asyncProperty(segmentsArbitrary, async segments => {
    const stats = await computeRouteStats(await measureSegments(segments));
    const reversedSegments = await measureSegments(await reverseSegments(segments));
    expect(await computeRouteStats(reversedSegments)).toMatchObject({
      gainM: expect.closeTo(stats.lossM, 6),
      lossM: expect.closeTo(stats.gainM, 6),
    });
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('lists every point in the opposite order, without its timestamp', async () => {
  const property = fc.asyncProperty(segmentsArbitrary, async segments => {
    const expectedPoints = listPoints(segments)
      .reverse()
      .map(point => ({ ...point, time: NaN }));
    expect(listPoints(await reverseSegments(segments))).toEqual(expectedPoints);
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('keeps the attributes of each group and numbers the groups in their new order', async () => {
  const reversedSegments = await reverseSegments([
    buildMeridianSegment([0, 100], { name: 'Track' }),
    buildMeridianSegment([200, 300], { name: 'Track' }),
    buildMeridianSegment([0, 300], {
      name: 'Plan',
      groupIndex: 1,
      kind: 'route',
      isIncludedInStats: false,
    }),
  ]);
  expect(reversedSegments).toMatchObject([
    { name: 'Plan', groupIndex: 0, kind: 'route', isIncludedInStats: false },
    { name: 'Track', groupIndex: 1, kind: 'track', isIncludedInStats: true },
    { name: 'Track', groupIndex: 1, kind: 'track', isIncludedInStats: true },
  ]);
});

it('does not mutate its input, which Undo stores again', async () => {
  const segment = buildMeridianSegment([0, 100, 300]);
  await reverseSegments([segment]);
  expect(segment).toEqual(buildMeridianSegment([0, 100, 300]));
});
