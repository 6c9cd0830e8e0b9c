import fc from 'fast-check';
import { buildNorthboundPoints, buildSegment } from '../../../test/fixtures/buildSegments';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import type { SegmentDraft } from '../../types/route';
import { deleteGroup, renameGroup, setGroupIncluded } from '../segmentGroupEdits';

function buildSegments(...overrides: Partial<SegmentDraft>[]) {
  return overrides.map(fields => buildSegment(buildNorthboundPoints([0, 0]), fields));
}

function buildGroups(inclusions: boolean[]) {
  return buildSegments(
    ...inclusions.map((isIncludedInStats, groupIndex) => ({ groupIndex, isIncludedInStats })),
  );
}

function listInclusions(segments: SegmentDraft[]) {
  return segments.map(segment => segment.isIncludedInStats);
}

const segments = buildSegments(
  { groupIndex: 0 },
  { groupIndex: 1 },
  { groupIndex: 1 },
  { groupIndex: 2 },
);

describe('renameGroup', () => {
  it('names every segment of the group and no other', () => {
    const names = renameGroup(segments, 1, 'Day 2').map(segment => segment.name);
    expect(names).toEqual([null, 'Day 2', 'Day 2', null]);
  });
});

describe('setGroupIncluded', () => {
  it('excludes every segment of the group and no other', () => {
    expect(listInclusions(setGroupIncluded(segments, 1, false))).toEqual([
      true,
      false,
      false,
      true,
    ]);
  });

  it('includes an excluded group', () => {
    expect(listInclusions(setGroupIncluded(buildGroups([true, false]), 1, true))).toEqual([
      true,
      true,
    ]);
  });

  it('refuses to exclude the only included group', () => {
    expect(() => setGroupIncluded(buildGroups([true, false]), 0, false)).toThrow(
      'groupIndex (0) is the only group included in statistics',
    );
  });
});

describe('deleteGroup', () => {
  it('removes every segment of the group and no other', () => {
    expect(deleteGroup(segments, 1).map(segment => segment.groupIndex)).toEqual([0, 2]);
  });

  it('leaves a group excluded while another one is included', () => {
    expect(listInclusions(deleteGroup(buildGroups([true, false, true]), 0))).toEqual([false, true]);
  });

  it('includes the remaining groups when the only included one is deleted', () => {
    expect(listInclusions(deleteGroup(buildGroups([false, true, false]), 1))).toEqual([true, true]);
  });

  it('always leaves a group in the statistics', () => {
    fc.assert(
      fc.property(
        fc.array(fc.boolean(), { minLength: 2, maxLength: 5 }),
        fc.nat(),
        (inclusions, index) => {
          const remainingSegments = deleteGroup(buildGroups(inclusions), index % inclusions.length);
          expect(listInclusions(remainingSegments)).toContain(true);
        },
      ),
      PROPERTY_PARAMETERS,
    );
  });
});
