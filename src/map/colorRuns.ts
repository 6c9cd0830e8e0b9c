import { mean, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { computeGradePercent, getGradeBand } from '../geometry/grade';
import { interpolateElevation } from '../geometry/pathLookup';
import { GRADE_COLORS, UNKNOWN_GRADE_COLOR } from '../theme/gradeColors';
import { ELEVATION_RAMP } from '../theme/mapColors';
import type { PathSpan, RoutePath } from '../types/geometry';
import { clamp, interpolate } from '../utils/math';
import { forEachChunk } from '../utils/scheduler';
import type { DistanceRange } from './displayLines';

const GRADE_SAMPLE_COUNT = 5;
const ELEVATION_STEP_COUNT = 48;
const BIN_CHUNK_SIZE = 200;

interface ColorRun extends DistanceRange {
  color: string;
}

/** Returns the colour of a distance range inside span. */
export type ColorSampler = (span: PathSpan, bin: DistanceRange) => string;

const getRampColor = scaleLinear(ELEVATION_RAMP.locations, ELEVATION_RAMP.colors);

/** Divides span into equal bins of about binLengthM and merges adjacent bins of one colour. */
export async function buildColorRuns(
  path: RoutePath,
  span: PathSpan,
  binLengthM: number,
  sampleColor: ColorSampler,
): Promise<ColorRun[]> {
  const firstM = path.cumDist[span.startIndex];
  const lastM = path.cumDist[span.endIndex];
  const binCount = Math.max(Math.round((lastM - firstM) / binLengthM), 1);
  const getBoundaryM = (index: number): number =>
    index === binCount ? lastM : interpolate(firstM, lastM, index / binCount);

  const runs: ColorRun[] = [];
  const appendBins = (start: number, end: number): void => {
    for (let index = start; index < end; index++) {
      const bin = { startM: getBoundaryM(index), endM: getBoundaryM(index + 1) };
      const color = sampleColor(span, bin);
      const lastRun = runs.at(-1);
      if (lastRun?.color === color) {
        lastRun.endM = bin.endM;
      } else {
        runs.push({ ...bin, color });
      }
    }
  };
  await forEachChunk(binCount, appendBins, BIN_CHUNK_SIZE);
  return runs;
}

/** Averages absolute grades, so that a bin over a summit does not count as flat. */
export function createGradeSampler(path: RoutePath): ColorSampler {
  return (span, { startM, endM }) => {
    const meanGradePercent = mean(range(GRADE_SAMPLE_COUNT), index => {
      const distanceM = interpolate(startM, endM, (index + 0.5) / GRADE_SAMPLE_COUNT);
      const gradePercent = computeGradePercent(path, distanceM, span);
      return gradePercent === null ? null : Math.abs(gradePercent);
    });
    return meanGradePercent === undefined
      ? UNKNOWN_GRADE_COLOR
      : GRADE_COLORS[getGradeBand(meanGradePercent)];
  };
}

export function createElevationSampler(
  path: RoutePath,
  minEleM: number,
  maxEleM: number,
): ColorSampler {
  return ({ elevationRange }, { startM, endM }) => {
    if (
      !elevationRange ||
      endM <= path.cumDist[elevationRange.startIndex] ||
      startM >= path.cumDist[elevationRange.endIndex]
    ) {
      return UNKNOWN_GRADE_COLOR;
    }
    const ele = interpolateElevation(path, (startM + endM) / 2, elevationRange);
    const fraction = maxEleM > minEleM ? clamp((ele - minEleM) / (maxEleM - minEleM), 0, 1) : 0;
    return getRampColor(Math.round(fraction * ELEVATION_STEP_COUNT) / ELEVATION_STEP_COUNT);
  };
}
