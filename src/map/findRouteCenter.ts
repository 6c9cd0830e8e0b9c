import { samplePath } from '../geometry/samplePath';
import type { Coordinate } from '../types/geometry';
import type { RouteDetail } from '../types/route';
import { wrapCoordinate } from './mercator';

/** Returns the point halfway along the path, or the centre of the bounds when it has no length. */
export function findRouteCenter({ path, route }: RouteDetail): Coordinate {
  if (path.distanceM > 0) {
    return wrapCoordinate(samplePath(path, path.distanceM / 2).coordinate);
  }
  const { minLat, maxLat, minLon, maxLon } = route.bounds;
  return wrapCoordinate({ lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 });
}
