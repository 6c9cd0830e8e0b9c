import type { ActivityHint, SegmentDraft, SourceFormat, WaypointDraft } from './route';

export type ExportFormat = SourceFormat | 'geojson';

/** What a serializer writes: a whole route, or a part of one. */
export interface ExportContent {
  name: string;
  activityHint: ActivityHint;
  segments: SegmentDraft[];
  waypoints: WaypointDraft[];
}

/** Adjustments for devices with limits. An absent option is off. */
export interface ExportOptions {
  /** Applies to the points of all segments together, and not to waypoints. */
  maxPointCount?: number;
  writesRoutesAsTracks?: boolean;
  omitsWaypoints?: boolean;
  omitsTimestamps?: boolean;
}
