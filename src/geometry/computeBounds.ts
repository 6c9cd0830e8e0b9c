import type { Bounds, Coordinate, PointColumns } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';
import { computeExtent, type Extent } from './computeExtent';

/** Returns the bounds of the lines and coordinates, across the antimeridian if that is narrower. */
export async function computeBounds(
  lines: PointColumns[],
  coordinates: Coordinate[] = [],
): Promise<Bounds> {
  const listColumns = (key: keyof Coordinate): Float64Array[] => [
    ...lines.map(points => points[key]),
    Float64Array.from(coordinates, coordinate => coordinate[key]),
  ];
  const lonColumns = listColumns('lon');
  const lat = await computeExtent(listColumns('lat'));
  let lon = await computeExtent(lonColumns);
  if (!lat || !lon) {
    throw new Error('computeBounds needs at least one point in lines or coordinates');
  }

  if (lon.max - lon.min > 180) {
    const crossingLon = await computeAntimeridianExtent(lonColumns);
    if (crossingLon.max - crossingLon.min < lon.max - lon.min) {
      lon = crossingLon;
    }
  }
  return { minLat: lat.min, minLon: lon.min, maxLat: lat.max, maxLon: lon.max };
}

/** Returns the extent of longitudes in both hemispheres, with western ones counted as 180..360. */
async function computeAntimeridianExtent(lonColumns: Float64Array[]): Promise<Extent> {
  const extent = { min: 180, max: 180 };
  for (const lon of lonColumns) {
    await forEachChunk(lon.length, (start, end) => {
      for (let index = start; index < end; index++) {
        if (lon[index] < 0) {
          extent.max = Math.max(extent.max, lon[index] + 360);
        } else {
          extent.min = Math.min(extent.min, lon[index]);
        }
      }
    });
  }
  return extent;
}
