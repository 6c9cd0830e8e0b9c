import { forEachChunk } from '../utils/scheduler';

export interface Extent {
  min: number;
  max: number;
}

/** Returns the minimum and maximum over all columns, ignoring NaN; null when there is no value. */
export async function computeExtent(columns: Float64Array[]): Promise<Extent | null> {
  let min = Infinity;
  let max = -Infinity;
  for (const column of columns) {
    await forEachChunk(column.length, (start, end) => {
      for (let index = start; index < end; index++) {
        const value = column[index];
        if (value < min) {
          min = value;
        }
        if (value > max) {
          max = value;
        }
      }
    });
  }
  return min <= max ? { min, max } : null;
}
