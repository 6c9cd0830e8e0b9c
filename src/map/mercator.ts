import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, unwrapLongitude } from '../geometry/distance';
import type { Coordinate } from '../types/geometry';
import { clamp } from '../utils/math';
import type { MapCamera } from './MapViewProps';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;

/** The width of the world in points at zoom 0. */
const TILE_SIZE = 512;
const MAX_LATITUDE = 85.051129;

/** x grows to the east and y to the south. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export type Viewport = MapCamera & MapSize;

export function computeWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the Web Mercator position in a world that spans 0 to 1 on both axes. */
export function projectToWorld({ lat, lon }: Coordinate): MapPoint {
  const latRad = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: MapPoint): Coordinate {
  const latRad = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI));
  return wrapCoordinate({ lat: latRad / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 });
}

/** Returns the coordinate with its longitude in -180..180. */
export function wrapCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon: unwrapLongitude(lon, 0) };
}

/** Returns a projection to points from the view's top left, on the nearest copy of the world. */
export function createScreenProjection(viewport: Viewport): (coordinate: Coordinate) => MapPoint {
  const worldSize = computeWorldSize(viewport.zoom);
  const center = projectToWorld(viewport.center);
  return ({ lat, lon }) => {
    const { x, y } = projectToWorld({ lat, lon: unwrapLongitude(lon, viewport.center.lon) });
    return {
      x: (x - center.x) * worldSize + viewport.width / 2,
      y: (y - center.y) * worldSize + viewport.height / 2,
    };
  };
}

/** Returns the coordinate that is drawn `offset` points from origin at zoom. */
export function translateCoordinate(
  origin: Coordinate,
  offset: MapPoint,
  zoom: number,
): Coordinate {
  const worldSize = computeWorldSize(zoom);
  const { x, y } = projectToWorld(origin);
  return unprojectFromWorld({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

export function computeMetresPerPoint({ center, zoom }: MapCamera): number {
  const parallelLengthM = 360 * METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / computeWorldSize(zoom);
}
