import { bisectLeft } from 'd3-array';
import type { IndexRange, RoutePath } from '../types/geometry';
import { findPointIndex } from './pathLookup';

/** A point this close to an end of the stretch is that end. */
const TOLERANCE_M = 0.001;

/** Returns the shortest range of points that covers startM..endM. */
export function findPathRange(path: RoutePath, startM: number, endM: number): IndexRange {
  const startIndex = findPointIndex(path, startM + TOLERANCE_M);
  const endIndex = bisectLeft(path.cumDist, endM - TOLERANCE_M, startIndex, path.pointCount - 1);
  return { startIndex, endIndex };
}
