import type { SegmentDraft } from '../types/route';

export function includeAllSegments<T extends SegmentDraft>(segments: T[]): T[] {
  return segments.map(segment => ({ ...segment, isIncludedInStats: true }));
}

/** A route whose segments were all excluded from statistics would have no length and no profile. */
export function ensureIncludedSegment(segments: SegmentDraft[]): SegmentDraft[] {
  return segments.some(segment => segment.isIncludedInStats)
    ? segments
    : includeAllSegments(segments);
}
