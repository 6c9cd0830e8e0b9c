import type { IndexRange, MeasuredPoints, PathSpan, RoutePath } from '../types/geometry';
import type { Segment, SegmentDraft } from '../types/route';
import { interpolate } from '../utils/math';
import { forEachChunk } from '../utils/scheduler';
import { measureSegments } from './measureSegments';
import { concatColumns, concatPoints } from './points';
import { includeAllSegments } from './segmentInclusion';
import { smoothElevations } from './smoothElevations';

export async function buildRoutePath(segments: Segment[]): Promise<RoutePath> {
  const lines: MeasuredPoints[] = [];
  const smoothedColumns: Float64Array[] = [];
  const spans: PathSpan[] = [];
  let pointCount = 0;

  for (const [segmentIndex, { points, isIncludedInStats }] of segments.entries()) {
    if (!isIncludedInStats) {
      continue;
    }
    const smoothedEle = await smoothElevations(points);
    const knownRange = await fillElevationGaps(smoothedEle, points.cumDist);
    spans.push({
      segmentIndex,
      startIndex: pointCount,
      endIndex: pointCount + points.lat.length - 1,
      elevationRange: knownRange && {
        startIndex: pointCount + knownRange.startIndex,
        endIndex: pointCount + knownRange.endIndex,
      },
    });
    lines.push(points);
    smoothedColumns.push(smoothedEle);
    pointCount += points.lat.length;
  }

  const cumDist = concatColumns(lines.map(points => points.cumDist));
  return {
    ...concatPoints(lines),
    cumDist,
    smoothedEle: concatColumns(smoothedColumns),
    spans,
    pointCount,
    distanceM: pointCount > 0 ? cumDist[pointCount - 1] : 0,
  };
}

/** Returns the path of every drawn line, which includes the segments excluded from statistics. */
export async function buildPathOfAllSegments(segments: SegmentDraft[]): Promise<RoutePath> {
  return buildRoutePath(await measureSegments(includeAllSegments(segments)));
}

/** Interpolates NaN values between known ones in place, and returns the range without NaN. */
async function fillElevationGaps(
  ele: Float64Array,
  cumDist: Float64Array,
): Promise<IndexRange | null> {
  const firstKnownIndex = ele.findIndex(Number.isFinite);
  if (firstKnownIndex === -1) {
    return null;
  }
  let knownIndex = firstKnownIndex;
  await forEachChunk(ele.length, (start, end) => {
    for (let index = start; index < end; index++) {
      if (Number.isNaN(ele[index])) {
        continue;
      }
      for (let gapIndex = knownIndex + 1; gapIndex < index; gapIndex++) {
        const gapLengthM = cumDist[index] - cumDist[knownIndex];
        const fraction =
          gapLengthM > 0 ? (cumDist[gapIndex] - cumDist[knownIndex]) / gapLengthM : 0;
        ele[gapIndex] = interpolate(ele[knownIndex], ele[index], fraction);
      }
      knownIndex = index;
    }
  });
  return { startIndex: firstKnownIndex, endIndex: knownIndex };
}
