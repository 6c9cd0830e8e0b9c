import assert from 'node:assert/strict';
import type { RouteDetail } from '../../../src/types/route';

/** Compares the name, statistics, segments and waypoints exactly, apart from the waypoints' ids. */
export function assertSameRoute(actual: RouteDetail, expected: RouteDetail): void {
  assert.deepEqual(getComparedFields(actual), getComparedFields(expected));
}

function getComparedFields({ route, segments, waypoints }: RouteDetail): object {
  return {
    name: route.name,
    stats: route.stats,
    segments,
    waypoints: waypoints.map(waypoint => ({ ...waypoint, id: '' })),
  };
}
