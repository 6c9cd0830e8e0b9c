import type { SegmentDraft } from '../types/route';

/** Splits segments into runs that share a groupIndex: one run for each trk, rte or Placemark. */
export function groupSegments<T extends SegmentDraft>(segments: T[]): T[][] {
  const groups: T[][] = [];
  for (const segment of segments) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.[0].groupIndex === segment.groupIndex) {
      lastGroup.push(segment);
    } else {
      groups.push([segment]);
    }
  }
  return groups;
}

/** The inverse of groupSegments: concatenates the groups and numbers them from 0. */
export function flattenSegmentGroups<T extends SegmentDraft>(groups: T[][]): T[] {
  return groups.flatMap((group, groupIndex) => group.map(segment => ({ ...segment, groupIndex })));
}
