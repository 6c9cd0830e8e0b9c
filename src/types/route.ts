import type { Bounds, Coordinate, MeasuredPoints, PointColumns, RoutePath } from './geometry';

export type SourceFormat = 'gpx' | 'kml' | 'kmz';
export type Activity = 'hiking' | 'cycling' | 'running' | 'travel';
export type ActivityHint = Activity | 'unknown';
export type SegmentKind = 'track' | 'route';

export interface RouteStats {
  distanceM: number;
  durationS: number | null;
  gainM: number;
  lossM: number;
  minEleM: number | null;
  maxEleM: number | null;
  hasElevation: boolean;
  hasTime: boolean;
}

/** A route's shape in a square of THUMBNAIL_SIZE units, so that the Library reads no points. */
export interface RouteThumbnail {
  /** SVG path data; empty for a route without lines. */
  linePath: string;
  /** The start of the line, or a sample of the waypoints of a route without lines. */
  markers: { x: number; y: number }[];
}

export interface Route {
  id: string;
  name: string;
  sourceFormat: SourceFormat;
  originalFileName: string;
  /** Relative to FileSystem.dataDirectory, whose absolute path can change across app updates. */
  originalFilePath: string;
  originalSha256: string;
  importedAt: string;
  updatedAt: string;
  activityHint: ActivityHint;
  plannedStartAt: string | null;
  /** Whether the plan starts each segment group on a day of its own. */
  isOneGroupPerDay: boolean;
  bounds: Bounds;
  stats: RouteStats;
  pointCount: number;
  waypointCount: number;
  thumbnail: RouteThumbnail;
  editVersion: number;
}

/** A segment as a parser or an edit produces it, before measureSegments adds cumDist. */
export interface SegmentDraft {
  kind: SegmentKind;
  name: string | null;
  /** Shared by the consecutive segments of one trk, rte or Placemark. */
  groupIndex: number;
  isIncludedInStats: boolean;
  /** Holds at least one point. */
  points: PointColumns;
}

export interface Segment extends SegmentDraft {
  points: MeasuredPoints;
}

export interface WaypointDraft extends Coordinate {
  name: string;
  description: string;
  symbol: string | null;
  ele: number | null;
  time: string | null;
}

export interface Waypoint extends WaypointDraft {
  id: string;
}

export interface RouteContent {
  segments: Segment[];
  waypoints: Waypoint[];
}

/** Everything that the screens of one route need. */
export interface RouteDetail extends RouteContent {
  route: Route;
  path: RoutePath;
}
