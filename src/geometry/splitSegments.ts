import type { RoutePath } from '../types/geometry';
import type { Segment } from '../types/route';
import { appendNameSuffix } from '../utils/appendNameSuffix';
import { partitionSegments } from './partitionSegments';
import { flattenSegmentGroups, groupSegments } from './segmentGroups';

/** Matches the suffix of "Day 2 (1)". More digits would also match a year. */
const PART_SUFFIX_PATTERN = / \((\d{1,2})\)$/;

interface PartName {
  baseName: string;
  partNumber: number;
}

/**
 * Splits the segment group that contains pointIndex in two. "Tour" becomes "Tour (1)" and
 * "Tour (2)", and splitting a part renumbers the parts after it. An unnamed group stays unnamed.
 */
export function splitSegments(segments: Segment[], path: RoutePath, pointIndex: number): Segment[] {
  const [groupsBefore, groupsAfter] = partitionSegments(segments, path, pointIndex).map(
    groupSegments,
  );
  const firstPart = groupsBefore.pop();
  const secondPart = groupsAfter.shift();
  if (!firstPart || firstPart[0].groupIndex !== secondPart?.[0].groupIndex) {
    throw new RangeError(`pointIndex (${pointIndex}) must be an inner point of a segment group`);
  }

  const { name } = firstPart[0];
  const isLaterPart = ([{ name: otherName }]: Segment[]): boolean =>
    name !== null &&
    otherName !== null &&
    PART_SUFFIX_PATTERN.test(otherName) &&
    parsePartName(otherName).baseName === parsePartName(name).baseName;
  return flattenSegmentGroups([
    ...groupsBefore,
    numberPart(firstPart, 0),
    numberPart(secondPart, 1),
    ...groupsAfter.map(group => (isLaterPart(group) ? numberPart(group, 1) : group)),
  ]);
}

/** A name without a suffix is part 1. */
function parsePartName(name: string): PartName {
  return {
    baseName: name.replace(PART_SUFFIX_PATTERN, ''),
    partNumber: Number(PART_SUFFIX_PATTERN.exec(name)?.[1] ?? 1),
  };
}

/** Ends the group's name with its part number plus increment. */
function numberPart(group: Segment[], increment: number): Segment[] {
  if (group[0].name === null) {
    return group;
  }
  const { baseName, partNumber } = parsePartName(group[0].name);
  const name = appendNameSuffix(baseName, ` (${partNumber + increment})`);
  return group.map(segment => ({ ...segment, name }));
}
