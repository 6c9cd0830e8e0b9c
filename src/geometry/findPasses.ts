import type { Coordinate, PathSpan, RoutePath } from '../types/geometry';
import { clamp, interpolate } from '../utils/math';
import { computeHaversineM } from './distance';
import { findPointIndex } from './pathLookup';
import { createLocalProjection, type Projection } from './projection';

/** The closest approach of one stretch of the line to a coordinate. */
export interface Pass {
  /** The end of the closest edge that is nearer to the approach. */
  pointIndex: number;
  /** Distance along the route. */
  distanceM: number;
  /** Distance between the line and the coordinate. */
  offsetM: number;
}

/** Returns one Pass for each stretch of the line within radiusM of target, in route order. */
export function findPasses(path: RoutePath, target: Coordinate, radiusM: number): Pass[] {
  const project = createLocalProjection(target);
  const passes: Pass[] = [];
  for (const span of path.spans) {
    let index = span.startIndex;
    let isInPass = false;
    do {
      const clearanceM =
        computeHaversineM(target.lat, target.lon, path.lat[index], path.lon[index]) - radiusM;
      if (clearanceM > 0) {
        isInPass = false;
        // The line cannot reach the radius in less than clearanceM, so those points are skipped.
        const reachableIndex = findPointIndex(path, path.cumDist[index] + clearanceM, span);
        if (reachableIndex > index) {
          index = reachableIndex;
          continue;
        }
      }
      const approach = findEdgeApproach(path, span, index, project);
      if (!isInPass && approach.offsetM <= radiusM) {
        passes.push(approach);
        isInPass = true;
      } else if (isInPass && approach.offsetM < passes[passes.length - 1].offsetM) {
        passes[passes.length - 1] = approach;
      }
      index++;
    } while (index < span.endIndex);
  }
  return passes;
}

/** Returns the closest approach to the projection's origin of the edge that starts at index. */
export function findEdgeApproach(
  path: RoutePath,
  span: PathSpan,
  index: number,
  project: Projection,
): Pass {
  const nextIndex = Math.min(index + 1, span.endIndex);
  const start = project(path.lat[index], path.lon[index]);
  const end = project(path.lat[nextIndex], path.lon[nextIndex]);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const fraction =
    squaredLength > 0 ? clamp(-(start.x * deltaX + start.y * deltaY) / squaredLength, 0, 1) : 0;
  return {
    pointIndex: fraction > 0.5 ? nextIndex : index,
    distanceM: interpolate(path.cumDist[index], path.cumDist[nextIndex], fraction),
    offsetM: Math.hypot(start.x + deltaX * fraction, start.y + deltaY * fraction),
  };
}
