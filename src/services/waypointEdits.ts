import { v4 as createUuid } from 'uuid';
import { buildRoutePath } from '../geometry/buildRoutePath';
import { findWaypointElevation } from '../geometry/findWaypointElevation';
import { measureSegments } from '../geometry/measureSegments';
import type { Coordinate, RoutePath } from '../types/geometry';
import type { RouteDetail, Waypoint } from '../types/route';
import type { RouteChanges } from './editRoute';

export function createBlankWaypoint({ lat, lon }: Coordinate): Waypoint {
  return {
    id: createUuid(),
    name: '',
    description: '',
    symbol: null,
    lat,
    lon,
    ele: null,
    time: null,
  };
}

/** Adds the waypoint or replaces the one with its id. A new or moved one takes a line's elevation. */
export async function buildWaypointSave(
  detail: RouteDetail,
  waypoint: Waypoint,
): Promise<RouteChanges> {
  const previous = detail.waypoints.find(({ id }) => id === waypoint.id);
  const hasMoved = previous?.lat !== waypoint.lat || previous.lon !== waypoint.lon;
  const saved = hasMoved
    ? { ...waypoint, ele: findWaypointElevation(await buildPathOfAllLines(detail), waypoint) }
    : waypoint;
  return {
    waypoints: previous
      ? detail.waypoints.map(other => (other === previous ? saved : other))
      : [...detail.waypoints, saved],
  };
}

export function buildWaypointDeletion(detail: RouteDetail, waypointId: string): RouteChanges {
  return { waypoints: detail.waypoints.filter(({ id }) => id !== waypointId) };
}

/** Segments that are excluded from statistics are drawn too, so a pin can land on them. */
async function buildPathOfAllLines({ segments, path }: RouteDetail): Promise<RoutePath> {
  if (segments.every(segment => segment.isIncludedInStats)) {
    return path;
  }
  return buildRoutePath(
    await measureSegments(segments.map(segment => ({ ...segment, isIncludedInStats: true }))),
  );
}
