import { least } from 'd3-array';
import type { Coordinate, RoutePath } from '../types/geometry';
import { findPasses } from './findPasses';
import { findSpan } from './pathLookup';
import { samplePath } from './samplePath';

const MAX_LINE_OFFSET_M = 30;

/** Returns the elevation of the nearest line within 30 m of coordinate, or null. */
export function findWaypointElevation(path: RoutePath, coordinate: Coordinate): number | null {
  const pass = least(findPasses(path, coordinate, MAX_LINE_OFFSET_M), ({ offsetM }) => offsetM);
  return pass ? samplePath(path, pass.distanceM, findSpan(path, pass.pointIndex)).elevationM : null;
}
