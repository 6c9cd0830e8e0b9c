/**
 * Builds the GeoJSON of map sources from text fragments. A line's positions are serialized once
 * and then only joined, because JSON.stringify on a large line blocks the JavaScript thread.
 */

/** Six decimals resolve about 0.1 m. */
const POSITION_SCALE = 1e6;

type FeatureProperties = Record<string, string | number>;

export function serializePosition(lat: number, lon: number): string {
  return `[${roundDegrees(lon)},${roundDegrees(lat)}]`;
}

export function serializePoint(position: string, properties: FeatureProperties = {}): string {
  return serializeFeature('Point', position, properties);
}

export function serializeLineString(positions: string[], properties: FeatureProperties): string {
  return serializeFeature('LineString', `[${positions.join(',')}]`, properties);
}

export function serializeFeatureCollection(features: string[]): string {
  return `{"type":"FeatureCollection","features":[${features.join(',')}]}`;
}

function serializeFeature(
  type: string,
  coordinates: string,
  properties: FeatureProperties,
): string {
  const geometry = `{"type":"${type}","coordinates":${coordinates}}`;
  return `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":${geometry}}`;
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * POSITION_SCALE) / POSITION_SCALE;
}
