import TinyQueue from 'tinyqueue';
import type { IndexRange, PointColumns } from '../types/geometry';
import type { SegmentDraft } from '../types/route';
import type { TaskOptions } from '../types/task';
import { throwIfAborted } from '../utils/CancellationError';
import { findFarthestPoint, type FarthestPoint } from './findFarthestPoint';
import { countPoints } from './points';

/**
 * The share of the kept points that is evenly spaced. It bounds the length of a gap, and with it the
 * otherwise quadratic worst case, to 20 passes over the points.
 */
const EVENLY_SPACED_SHARE = 1 / 20;

/** Two kept points of one segment, with at least one omitted point between them. */
interface Gap extends IndexRange {
  segmentIndex: number;
  farthest: FarthestPoint;
}

/** Returns how many points limitPoints keeps: more than maxPointCount if the ends alone exceed it. */
export function countLimitedPoints(segments: SegmentDraft[], maxPointCount: number): number {
  return Math.min(countPoints(segments), Math.max(maxPointCount, countEndpoints(segments)));
}

/**
 * Keeps the ends of every segment, then repeatedly adds the point farthest from the result so far.
 * This is Douglas–Peucker driven by a count: simplifyLine takes a tolerance and cannot meet one.
 */
export async function limitPoints(
  segments: SegmentDraft[],
  maxPointCount: number,
  { onProgress, signal }: TaskOptions = {},
): Promise<SegmentDraft[]> {
  const pointCount = countPoints(segments);
  const targetCount = countLimitedPoints(segments, maxPointCount);
  if (targetCount === pointCount) {
    return segments;
  }
  const evenlySpacedCount = (targetCount - countEndpoints(segments)) * EVENLY_SPACED_SHARE;
  const stride = Math.ceil(pointCount / Math.max(evenlySpacedCount, 1));
  const keptIndexes = segments.map(({ points }) => listStrideIndexes(points.lat.length, stride));

  const gaps = new TinyQueue<Gap>(
    [],
    (first, second) => second.farthest.squaredOffsetM2 - first.farthest.squaredOffsetM2,
  );
  async function addGap(segmentIndex: number, startIndex: number, endIndex: number): Promise<void> {
    throwIfAborted(signal);
    if (endIndex - startIndex > 1) {
      const { points } = segments[segmentIndex];
      const farthest = await findFarthestPoint(points, { startIndex, endIndex });
      gaps.push({ segmentIndex, startIndex, endIndex, farthest });
    }
  }

  for (const [segmentIndex, indexes] of keptIndexes.entries()) {
    for (let listIndex = 1; listIndex < indexes.length; listIndex++) {
      await addGap(segmentIndex, indexes[listIndex - 1], indexes[listIndex]);
    }
  }
  let keptCount = keptIndexes.flat().length;
  for (let gap = gaps.pop(); gap && keptCount < targetCount; gap = gaps.pop()) {
    const { segmentIndex, startIndex, endIndex, farthest } = gap;
    keptIndexes[segmentIndex].push(farthest.index);
    keptCount++;
    await addGap(segmentIndex, startIndex, farthest.index);
    await addGap(segmentIndex, farthest.index, endIndex);
    onProgress?.(keptCount / targetCount);
  }

  return segments.map((segment, segmentIndex) => ({
    ...segment,
    points: selectPoints(segment.points, Uint32Array.from(keptIndexes[segmentIndex]).sort()),
  }));
}

function countEndpoints(segments: SegmentDraft[]): number {
  return segments.reduce((count, { points }) => count + Math.min(points.lat.length, 2), 0);
}

/** Returns 0, stride, 2 * stride and so on, and the last index. */
function listStrideIndexes(pointCount: number, stride: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < pointCount - 1; index += stride) {
    indexes.push(index);
  }
  return indexes.concat(pointCount - 1);
}

function selectPoints(points: PointColumns, indexes: Uint32Array): PointColumns {
  const selectValues = (column: Float64Array): Float64Array =>
    Float64Array.from(indexes, index => column[index]);
  return {
    lat: selectValues(points.lat),
    lon: selectValues(points.lon),
    ele: selectValues(points.ele),
    time: selectValues(points.time),
  };
}
