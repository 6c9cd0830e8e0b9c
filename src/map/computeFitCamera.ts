import { unwrapLongitude } from '../geometry/distance';
import type { Bounds } from '../types/geometry';
import { clamp } from '../utils/math';
import type { EdgePadding, MapCamera } from './MapViewProps';
import { isNearBounds, type MarkerBox } from './markerBoxes';
import {
  computeWorldSize,
  MIN_ZOOM,
  projectToWorld,
  unprojectFromWorld,
  type MapSize,
} from './mercator';

const SINGLE_POINT_ZOOM = 14;
const MAX_FIT_ZOOM = 16.5;
/** Clears the line's casing and an endpoint disc. */
const LINE_EXTENT: EdgePadding = { top: 18, right: 22, bottom: 18, left: 22 };
/** In a small view, markers overflow rather than shrink the route below this share of it. */
const MIN_CONTENT_FRACTION = 0.5;
/** Applies when a sheet covers the whole view. */
const MIN_CONTENT_LENGTH = 48;

/** One axis of a MarkerBox: position is in world units, before and after are in points. */
interface Interval {
  position: number;
  before: number;
  after: number;
}

/**
 * Returns the closest camera that shows bounds, and the markerBoxes near them, inside the padded
 * view. Content that is taller than the view overflows at the top only.
 */
export function computeFitCamera(
  bounds: Bounds,
  markerBoxes: MarkerBox[],
  size: MapSize,
  padding: EdgePadding,
): MapCamera {
  const centerLon = (bounds.minLon + bounds.maxLon) / 2;
  const boxes = [
    { ...projectToWorld({ lat: bounds.minLat, lon: bounds.minLon }), ...LINE_EXTENT },
    { ...projectToWorld({ lat: bounds.maxLat, lon: bounds.maxLon }), ...LINE_EXTENT },
    ...markerBoxes
      .filter(box => isNearBounds(box.coordinate, bounds))
      .map(({ coordinate: { lat, lon }, extent }) => ({
        ...projectToWorld({ lat, lon: unwrapLongitude(lon, centerLon) }),
        ...extent,
      })),
  ];
  const columns = boxes.map(({ x, left, right }) => ({ position: x, before: left, after: right }));
  const rows = boxes.map(({ y, top, bottom }) => ({ position: y, before: top, after: bottom }));

  const availableHeight = size.height - padding.top - padding.bottom;
  const maxWorldSize = Math.min(
    computeMaxWorldSize(columns, size.width - padding.left - padding.right),
    computeMaxWorldSize(rows, availableHeight),
  );
  const zoom = Number.isFinite(maxWorldSize)
    ? clamp(Math.log2(maxWorldSize / computeWorldSize(0)), MIN_ZOOM, MAX_FIT_ZOOM)
    : SINGLE_POINT_ZOOM;

  const worldSize = computeWorldSize(zoom);
  const [left, right] = computeSpan(columns, worldSize);
  const [top, bottom] = computeSpan(rows, worldSize);
  const visibleTop = Math.max(top, bottom - Math.max(availableHeight, MIN_CONTENT_LENGTH));
  const center = unprojectFromWorld({
    x: (left + right + padding.right - padding.left) / 2 / worldSize,
    y: (visibleTop + bottom + padding.bottom - padding.top) / 2 / worldSize,
  });
  return { center, zoom };
}

/** Returns Infinity when all intervals have the same position. */
function computeMaxWorldSize(intervals: Interval[], availableLength: number): number {
  const minContentLength = Math.max(availableLength * MIN_CONTENT_FRACTION, MIN_CONTENT_LENGTH);
  let maxWorldSize = Infinity;
  for (const first of intervals) {
    for (const last of intervals.filter(({ position }) => position > first.position)) {
      const contentLength = Math.max(availableLength - first.before - last.after, minContentLength);
      maxWorldSize = Math.min(maxWorldSize, contentLength / (last.position - first.position));
    }
  }
  return maxWorldSize;
}

function computeSpan(intervals: Interval[], worldSize: number): [start: number, end: number] {
  const starts = intervals.map(({ position, before }) => position * worldSize - before);
  const ends = intervals.map(({ position, after }) => position * worldSize + after);
  return [Math.min(...starts), Math.max(...ends)];
}
