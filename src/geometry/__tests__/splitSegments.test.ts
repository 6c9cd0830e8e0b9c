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
import { splitSegments } from '../splitSegments';

async function splitDrafts(drafts: SegmentDraft[], pointIndex: number) {
  const { segments, path } = await measureRoute(drafts);
  return splitSegments(segments, path, pointIndex);
}

/** Splits the first of the named groups and returns the resulting names. */
async function listSplitNames(...names: (string | null)[]) {
  const drafts = names.map((name, groupIndex) =>
    buildMeridianSegment([0, 100, 200], { name, groupIndex }),
  );
  return (await splitDrafts(drafts, 1)).map(segment => segment.name);
}

it('keeps every point, and repeats only the split point', async () => {
  const property = fc.asyncProperty(segmentsArbitrary, fc.nat(), async (drafts, randomIndex) => {
    const { segments, path } = await measureRoute(drafts);
    const pointIndex = randomIndex % path.pointCount;
    fc.pre(path.spans.some(span => span.startIndex < pointIndex && pointIndex < span.endIndex));

    const expectedPoints = listPoints(drafts).flatMap(point =>
      point.time === path.time[pointIndex] ? [point, point] : [point],
    );
    expect(listPoints(splitSegments(segments, path, pointIndex))).toEqual(expectedPoints);
  });
  await fc.assert(property, PROPERTY_PARAMETERS);
});

it('starts a new group at the split point', async () => {
  const drafts = [
    buildMeridianSegment([0, 100]),
    buildMeridianSegment([200, 300, 400]),
    buildMeridianSegment([500, 600]),
    buildMeridianSegment([700, 800], { groupIndex: 1 }),
  ];
  expect((await splitDrafts(drafts, 3)).map(segment => segment.groupIndex)).toEqual([
    0, 0, 1, 1, 2,
  ]);
});

it.each([1, 2])(
  'adds no one-point segment at index %i, beside a gap in a group',
  async pointIndex => {
    const drafts = [buildMeridianSegment([0, 100]), buildMeridianSegment([200, 300])];
    expect(listNorthOffsetsM(await splitDrafts(drafts, pointIndex))).toEqual([
      [0, 100],
      [200, 300],
    ]);
  },
);

it.each([0, 1, 2, 3])(
  'rejects index %i, where a group already starts or ends',
  async pointIndex => {
    const drafts = [
      buildMeridianSegment([0, 100]),
      buildMeridianSegment([200, 300], { groupIndex: 1 }),
    ];
    await expect(splitDrafts(drafts, pointIndex)).rejects.toThrow(RangeError);
  },
);

it('numbers the two parts of a named group', async () => {
  expect(await listSplitNames('Day 1', 'Day 2')).toEqual(['Day 1 (1)', 'Day 1 (2)', 'Day 2']);
});

it('renumbers the later parts when a part is split again', async () => {
  expect(await listSplitNames('Tour (1)', 'Tour (2)', 'Detour (2)')).toEqual([
    'Tour (1)',
    'Tour (2)',
    'Tour (3)',
    'Detour (2)',
  ]);
});

it('does not read a year as a part number', async () => {
  expect(await listSplitNames('Tour (2026)')).toEqual(['Tour (2026) (1)', 'Tour (2026) (2)']);
});

it('leaves the parts of an unnamed group unnamed', async () => {
  expect(await listSplitNames(null)).toEqual([null, null]);
});

it('shortens a 100-character name to fit the part number', async () => {
  expect(await listSplitNames('a'.repeat(100))).toEqual([
    `${'a'.repeat(96)} (1)`,
    `${'a'.repeat(96)} (2)`,
  ]);
});
