import simplify from 'simplify-js';
import type { PointColumns } from '../types/geometry';
import { forEachChunk } from '../utils/scheduler';
import { getCoordinate } from './points';
import { createLocalProjection, type PlanePoint } from './projection';

/** Windows bound the quadratic worst case of Douglas–Peucker and the error of the projection. */
const WINDOW_SIZE = 256;

interface Vertex extends PlanePoint {
  index: number;
}

/** Returns the ascending indexes of the points that Douglas–Peucker keeps at toleranceM. */
export async function simplifyLine(points: PointColumns, toleranceM: number): Promise<number[]> {
  const keptIndexes = [0];
  const simplifyWindow = (startIndex: number, endIndex: number): void => {
    const project = createLocalProjection(getCoordinate(points, startIndex));
    const vertices: Vertex[] = [];
    for (let index = startIndex; index <= endIndex; index++) {
      const { x, y } = project(points.lat[index], points.lon[index]);
      vertices.push({ x, y, index });
    }
    // The window's first vertex is the previous window's last.
    for (const vertex of simplify(vertices, toleranceM, true).slice(1) as Vertex[]) {
      keptIndexes.push(vertex.index);
    }
  };
  await forEachChunk(points.lat.length - 1, simplifyWindow, WINDOW_SIZE);
  return keptIndexes;
}
