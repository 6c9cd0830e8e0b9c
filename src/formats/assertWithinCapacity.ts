import { ImportError } from './ImportError';

/** Far above any real route. A file within the size limit can hold more than fits in memory. */
const MAX_COUNTS = {
  elements: 2_000_000,
  attributes: 1_200_000,
  points: 4_000_000,
  segments: 100_000,
  waypoints: 200_000,
};

export function assertWithinCapacity(kind: keyof typeof MAX_COUNTS, count: number): void {
  if (count > MAX_COUNTS[kind]) {
    throw new ImportError('tooManyElements', `More than ${MAX_COUNTS[kind]} ${kind}`);
  }
}
