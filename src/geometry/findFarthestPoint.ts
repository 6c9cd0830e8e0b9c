import type { IndexRange, PointColumns } from '../types/geometry';
import { clamp } from '../utils/math';
import { forEachChunk } from '../utils/scheduler';
import { getCoordinate } from './points';
import { createLocalProjection } from './projection';

export interface FarthestPoint {
  index: number;
  squaredOffsetM2: number;
}

/**
 * Returns the point strictly inside range that is farthest from the straight edge between the
 * range's ends. Known elevations count, so a summit on a straight road is far from the edge.
 */
export async function findFarthestPoint(
  points: PointColumns,
  { startIndex, endIndex }: IndexRange,
): Promise<FarthestPoint> {
  const { lat, lon, ele } = points;
  const project = createLocalProjection(getCoordinate(points, startIndex));
  const edge = project(lat[endIndex], lon[endIndex]);
  const edgeRiseM = ele[endIndex] - ele[startIndex];
  const squaredLengthM2 = edge.x * edge.x + edge.y * edge.y;
  const firstIndex = startIndex + 1;
  const farthest = { index: firstIndex, squaredOffsetM2: 0 };

  await forEachChunk(endIndex - firstIndex, (start, end) => {
    for (let index = firstIndex + start; index < firstIndex + end; index++) {
      const { x, y } = project(lat[index], lon[index]);
      const fraction =
        squaredLengthM2 > 0 ? clamp((x * edge.x + y * edge.y) / squaredLengthM2, 0, 1) : 0;
      const offsetX = x - edge.x * fraction;
      const offsetY = y - edge.y * fraction;
      // NaN, and therefore 0, when one of the three elevations is missing.
      const offsetZ = ele[index] - ele[startIndex] - edgeRiseM * fraction || 0;
      const squaredOffsetM2 = offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ;
      if (squaredOffsetM2 > farthest.squaredOffsetM2) {
        farthest.index = index;
        farthest.squaredOffsetM2 = squaredOffsetM2;
      }
    }
  });
  return farthest;
}
