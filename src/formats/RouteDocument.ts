import type { PointColumns } from '../types/geometry';
import type { ActivityHint, SegmentKind, SourceFormat, WaypointDraft } from '../types/route';
import type { ImportErrorReason } from './ImportError';

/** The lines of one trk, rte or Placemark. */
export interface LineGroup {
  kind: SegmentKind;
  name: string;
  /** At least one line, each with at least one point. */
  lines: PointColumns[];
}

/** What a parser found, before the rules that all formats share. An absent name is ''. */
export interface RouteDocument {
  sourceFormat: SourceFormat;
  name: string;
  activityHint: ActivityHint;
  groups: LineGroup[];
  waypoints: WaypointDraft[];
  skippedPointCount: number;
  skippedShapeCount: number;
  hasAddresses: boolean;
  hasNetworkLinks: boolean;
}

export function createRouteDocument(sourceFormat: SourceFormat, name: string): RouteDocument {
  return {
    sourceFormat,
    name,
    activityHint: 'unknown',
    groups: [],
    waypoints: [],
    skippedPointCount: 0,
    skippedShapeCount: 0,
    hasAddresses: false,
    hasNetworkLinks: false,
  };
}

/** Adds the lines that have points as one group, if there are any. */
export function addLineGroup(route: RouteDocument, group: LineGroup): void {
  const lines = group.lines.filter(points => points.lat.length > 0);
  if (lines.length > 0) {
    route.groups.push({ ...group, lines });
  }
}

export function hasGeometry(route: RouteDocument): boolean {
  return route.groups.length > 0 || route.waypoints.length > 0;
}

export function explainMissingGeometry(route: RouteDocument): ImportErrorReason {
  if (route.skippedShapeCount > 0) {
    return 'onlyPolygons';
  }
  if (route.hasAddresses) {
    return 'onlyAddresses';
  }
  return route.hasNetworkLinks ? 'onlyNetworkLinks' : 'noGeometry';
}
