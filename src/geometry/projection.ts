import type { Coordinate } from '../types/geometry';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, unwrapLongitude } from './distance';

/** Metres east (x) and north (y) of a projection's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export type Projection = (lat: number, lon: number) => PlanePoint;

/** Returns an equirectangular projection, which is accurate near origin. */
export function createLocalProjection(origin: Coordinate): Projection {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return (lat, lon) => ({
    x: (unwrapLongitude(lon, origin.lon) - origin.lon) * metresPerLonDegree,
    y: (lat - origin.lat) * METRES_PER_DEGREE,
  });
}

/** Returns the direction between two nearby coordinates, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const { x, y } = createLocalProjection(from)(to.lat, to.lon);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}
