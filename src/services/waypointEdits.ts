import { v4 as createUuid } from 'uuid';
import { buildPathOfAllSegments } from '../geometry/buildRoutePath';
import { findWaypointElevation } from '../geometry/findWaypointElevation';
import type { Coordinate } from '../types/geometry';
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
    ? { ...waypoint, ele: await findLineElevation(detail, waypoint) }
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

/** Segments that are excluded from statistics are drawn too, so a waypoint can lie on them. */
async function findLineElevation(
  { segments, path }: RouteDetail,
  coordinate: Coordinate,
): Promise<number | null> {
  const isPathComplete = path.spans.length === segments.length;
  return findWaypointElevation(
    isPathComplete ? path : await buildPathOfAllSegments(segments),
    coordinate,
  );
}
