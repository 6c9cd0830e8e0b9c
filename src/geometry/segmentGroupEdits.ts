import type { SegmentDraft } from '../types/route';
import { ensureIncludedSegment } from './segmentInclusion';

type GroupFields = Partial<Pick<SegmentDraft, 'name' | 'isIncludedInStats'>>;

/** Returns whether statistics would cover no segment without the group. */
export function isOnlyIncludedGroup(segments: SegmentDraft[], groupIndex: number): boolean {
  return !segments.some(segment => segment.isIncludedInStats && segment.groupIndex !== groupIndex);
}

export function renameGroup(
  segments: SegmentDraft[],
  groupIndex: number,
  name: string,
): SegmentDraft[] {
  return updateGroup(segments, groupIndex, { name });
}

export function setGroupIncluded(
  segments: SegmentDraft[],
  groupIndex: number,
  isIncludedInStats: boolean,
): SegmentDraft[] {
  if (!isIncludedInStats && isOnlyIncludedGroup(segments, groupIndex)) {
    throw new Error(`groupIndex (${groupIndex}) is the only group included in statistics`);
  }
  return updateGroup(segments, groupIndex, { isIncludedInStats });
}

/**
 * The remaining groups keep their groupIndex. They become included in statistics when the deleted
 * group was the only included one.
 */
export function deleteGroup(segments: SegmentDraft[], groupIndex: number): SegmentDraft[] {
  return ensureIncludedSegment(segments.filter(segment => segment.groupIndex !== groupIndex));
}

function updateGroup(
  segments: SegmentDraft[],
  groupIndex: number,
  fields: GroupFields,
): SegmentDraft[] {
  return segments.map(segment =>
    segment.groupIndex === groupIndex ? { ...segment, ...fields } : segment,
  );
}
