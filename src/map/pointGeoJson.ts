import { range } from 'd3-array';
import { findPointIndex, findSpan, interpolateCoordinate } from '../geometry/pathLookup';
import { computeBearingDeg } from '../geometry/projection';
import type { Coordinate, RoutePath } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';
import { serializeFeatureCollection, serializePoint, serializePosition } from './geoJsonText';
import { computeMetresPerPoint } from './mercator';

const ARROW_INTERVAL_COUNT = 10;
/** In points. An arrow follows the line that it covers, not a switchback too small to see. */
const ARROW_RADIUS = 8;

/** Returns a Point with the property `bearingDeg` at every 10% of the path between its ends. */
export function buildArrowGeoJson(path: RoutePath, zoom: number): string {
  const intervalM = path.distanceM / ARROW_INTERVAL_COUNT;
  const intervalIndexes = intervalM > 0 ? range(1, ARROW_INTERVAL_COUNT) : [];
  const features = intervalIndexes.map(intervalIndex => {
    const distanceM = intervalIndex * intervalM;
    const span = findSpan(path, findPointIndex(path, distanceM));
    const center = interpolateCoordinate(path, distanceM, span);
    const radiusM = Math.min(ARROW_RADIUS * computeMetresPerPoint({ center, zoom }), intervalM / 2);
    const bearingDeg = computeBearingDeg(
      interpolateCoordinate(path, distanceM - radiusM, span),
      interpolateCoordinate(path, distanceM + radiusM, span),
    );
    return serializePoint(serializePosition(center.lat, center.lon), { bearingDeg });
  });
  return serializeFeatureCollection(features);
}

export async function buildWaypointGeoJson(waypoints: Coordinate[]): Promise<string> {
  const features: string[] = [];
  await forEachChunk(waypoints.length, (start, end) => {
    for (const { lat, lon } of waypoints.slice(start, end)) {
      features.push(serializePoint(serializePosition(lat, lon)));
    }
  });
  return serializeFeatureCollection(features);
}
