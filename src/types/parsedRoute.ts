import type { ActivityHint, SegmentDraft, SourceFormat, WaypointDraft } from './route';

/** What an import left out, for the notice that follows it. */
export interface ImportWarnings {
  skippedPointCount: number;
  skippedShapeCount: number;
  truncatedTextCount: number;
}

/** A file's content after every import rule has been applied. */
export interface ParsedRoute {
  name: string;
  sourceFormat: SourceFormat;
  activityHint: ActivityHint;
  segments: SegmentDraft[];
  waypoints: WaypointDraft[];
  warnings: ImportWarnings;
}
