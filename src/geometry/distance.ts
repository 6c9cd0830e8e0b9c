import type { Coordinate } from '../types/geometry';

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Takes scalars, so that loops over point columns allocate no objects. */
export function computeHaversineM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const latSine = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  return computeHaversineM(from.lat, from.lon, to.lat, to.lon);
}

/** Returns lon plus the multiple of 360 that brings it within 180 degrees of referenceLon. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}
