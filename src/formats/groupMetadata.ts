import type { SegmentDraft } from '../types/route';

/**
 * Returns whether an export must state what an import could not infer: a group is excluded from
 * statistics, or a route beside a track could be reordered or mistaken for a repeat of it.
 */
export function needsGroupMetadata(segments: SegmentDraft[]): boolean {
  return segments.some(segment => !segment.isIncludedInStats || segment.kind !== segments[0].kind);
}

export function formatInclusion(group: SegmentDraft[]): string {
  return String(group.some(segment => segment.isIncludedInStats));
}

/** The inverse of formatInclusion; null when the file has no value. */
export function parseInclusion(text: string): boolean | null {
  return text === '' ? null : text !== 'false';
}
