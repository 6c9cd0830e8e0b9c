import type { PointColumns } from '../types/geometry';
import type { ActivityHint, SegmentKind, SourceFormat, WaypointDraft } from '../types/route';
import { assertWithinCapacity } from './assertWithinCapacity';
import type { ImportErrorReason } from './ImportError';
import type { PointCollector } from './points/PointCollector';

/** The lines of one trk, rte or Placemark. */
export interface LineGroup {
  kind: SegmentKind;
  name: string;
  /** null unless the file states it, as only an export of this app does. */
  isIncludedInStats: boolean | null;
  lines: PointColumns[];
}

/** What a parser found, before the rules that all formats share. An absent name is ''. */
export interface RouteDocument {
  sourceFormat: SourceFormat;
  name: string;
  activityHint: ActivityHint;
  groups: LineGroup[];
  waypoints: WaypointDraft[];
  lineCount: number;
  pointCount: number;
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
    lineCount: 0,
    pointCount: 0,
    skippedPointCount: 0,
    skippedShapeCount: 0,
    hasAddresses: false,
    hasNetworkLinks: false,
  };
}

/** Adds the collected points to group as a line, unless there are none, and group to route. */
export function addLine(route: RouteDocument, group: LineGroup, points: PointCollector): void {
  route.skippedPointCount += points.skippedPointCount;
  if (points.pointCount === 0) {
    return;
  }
  route.lineCount++;
  route.pointCount += points.pointCount;
  assertRouteWithinCapacity(route);
  if (group.lines.length === 0) {
    route.groups.push(group);
  }
  group.lines.push(points.toColumns());
}

export function addWaypoint(route: RouteDocument, waypoint: WaypointDraft): void {
  route.waypoints.push(waypoint);
  assertRouteWithinCapacity(route);
}

/** Adds the content of another document of the same archive to route. */
export function appendRoute(route: RouteDocument, other: RouteDocument): void {
  route.name ||= other.name;
  other.groups.forEach(group => route.groups.push(group));
  other.waypoints.forEach(waypoint => route.waypoints.push(waypoint));
  route.lineCount += other.lineCount;
  route.pointCount += other.pointCount;
  route.skippedPointCount += other.skippedPointCount;
  route.skippedShapeCount += other.skippedShapeCount;
  route.hasAddresses ||= other.hasAddresses;
  route.hasNetworkLinks ||= other.hasNetworkLinks;
  assertRouteWithinCapacity(route);
}

function assertRouteWithinCapacity(route: RouteDocument): void {
  assertWithinCapacity('segments', route.lineCount);
  assertWithinCapacity('points', route.pointCount);
  assertWithinCapacity('waypoints', route.waypoints.length);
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
