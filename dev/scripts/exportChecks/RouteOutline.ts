import type { FeatureCollection, Geometry, Position } from 'geojson';
import assert from 'node:assert/strict';
import type { RouteContent } from '../../../src/types/route';

/** What every external tool reports: the names of lines and waypoints, and all positions. */
interface RouteOutline {
  names: Set<string>;
  positions: Position[];
}

/** For longitude, latitude and elevation, which GPSBabel rounds to 9, 9 and 3 decimals. */
const TOLERANCES = [1e-9, 1e-9, 1e-3];

export function getRouteOutline({ segments, waypoints }: RouteContent): RouteOutline {
  const linePositions = segments.flatMap(({ points: { lat, lon, ele } }) =>
    Array.from(lat, (_, index) => [lon[index], lat[index], ele[index]]),
  );
  return {
    names: new Set([...segments, ...waypoints].map(({ name }) => name ?? '')),
    positions: linePositions.concat(waypoints.map(({ lat, lon, ele }) => [lon, lat, ele ?? NaN])),
  };
}

export function getGeoJsonOutline({ features }: FeatureCollection): RouteOutline {
  return {
    // GDAL calls the name of a Placemark "Name".
    names: new Set(features.map(({ properties }) => properties?.name ?? properties?.Name ?? '')),
    positions: features.flatMap(feature => listPositions(feature.geometry)),
  };
}

export function assertSameOutline(actual: RouteOutline, expected: RouteOutline): void {
  assert.deepEqual(actual.names, expected.names);
  assert.equal(actual.positions.length, expected.positions.length);
  for (const [index, expectedPosition] of expected.positions.entries()) {
    const position = actual.positions[index];
    // GDAL writes a missing elevation as 0.
    const isClose = TOLERANCES.every(
      (tolerance, axis) =>
        Math.abs((position[axis] || 0) - (expectedPosition[axis] || 0)) <= tolerance,
    );
    assert.ok(isClose, `position ${index} is [${position}], expected [${expectedPosition}]`);
  }
}

function listPositions(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPositions);
    default:
      throw new Error(`An export cannot hold geometry.type (${geometry.type})`);
  }
}
