import { unwrapLongitude } from '../geometry/distance';
import type { Bounds, Coordinate } from '../types/geometry';
import type { EdgePadding, MapMarker } from './MapViewProps';
import { createScreenProjection, type MapPoint, type Viewport } from './mercator';

/** Includes a marker this share of the bounds' size outside them, such as a hut beside a stage. */
const BOUNDS_MARGIN_FRACTION = 0.1;

/** A marker that covers `extent` points on each side of its coordinate at every zoom. */
export interface MarkerBox {
  coordinate: Coordinate;
  extent: EdgePadding;
}

export type OverlayMarker = MapMarker & MarkerBox;

/** An area of the screen around its centre, in points. */
export interface Rectangle extends MapPoint {
  halfWidth: number;
  halfHeight: number;
}

export function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight
  );
}

export function projectBox({ coordinate, extent }: MarkerBox, viewport: Viewport): Rectangle {
  const { x, y } = createScreenProjection(viewport)(coordinate);
  const { top, right, bottom, left } = extent;
  return {
    x: x + (right - left) / 2,
    y: y + (bottom - top) / 2,
    halfWidth: (left + right) / 2,
    halfHeight: (top + bottom) / 2,
  };
}

/** Omits each box that would overlap an earlier one. */
export function omitOverlappingBoxes<Box extends MarkerBox>(
  boxes: Box[],
  viewport: Viewport,
): Box[] {
  const keptBoxes: Box[] = [];
  for (const box of boxes) {
    const rectangle = projectBox(box, viewport);
    if (!keptBoxes.some(other => isOverlapping(rectangle, projectBox(other, viewport)))) {
      keptBoxes.push(box);
    }
  }
  return keptBoxes;
}

export function isNearBounds({ lat, lon }: Coordinate, bounds: Bounds): boolean {
  const { minLat, maxLat, minLon, maxLon } = bounds;
  const marginDeg = BOUNDS_MARGIN_FRACTION * Math.max(maxLat - minLat, maxLon - minLon);
  const isNear = (value: number, min: number, max: number): boolean =>
    value >= min - marginDeg && value <= max + marginDeg;
  return (
    isNear(lat, minLat, maxLat) &&
    isNear(unwrapLongitude(lon, (minLon + maxLon) / 2), minLon, maxLon)
  );
}
