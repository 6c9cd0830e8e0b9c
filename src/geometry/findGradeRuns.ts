import { mean, range } from 'd3-array';
import type { RoutePath } from '../types/geometry';
import { interpolate } from '../utils/math';
import { computeGradePercent, getGradeBand, type GradeBand } from './grade';

const SAMPLES_PER_BUCKET = 12;

/** A stretch with one grade band, or null without elevation. Its ends are fractions from 0 to 1. */
export interface GradeRun {
  band: GradeBand | null;
  startFraction: number;
  endFraction: number;
}

/** Classifies bucketCount equal parts of startM..endM by mean steepness and merges equal ones. */
export function findGradeRuns(
  path: RoutePath,
  startM: number,
  endM: number,
  bucketCount: number,
): GradeRun[] {
  const runs: GradeRun[] = [];
  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex++) {
    const meanGradePercent = mean(range(SAMPLES_PER_BUCKET), sampleIndex => {
      const fraction = (bucketIndex + (sampleIndex + 0.5) / SAMPLES_PER_BUCKET) / bucketCount;
      const gradePercent = computeGradePercent(path, interpolate(startM, endM, fraction));
      return gradePercent === null ? null : Math.abs(gradePercent);
    });
    const band = meanGradePercent === undefined ? null : getGradeBand(meanGradePercent);
    const endFraction = (bucketIndex + 1) / bucketCount;
    const lastRun = runs.at(-1);
    if (lastRun?.band === band) {
      lastRun.endFraction = endFraction;
    } else {
      runs.push({ band, startFraction: bucketIndex / bucketCount, endFraction });
    }
  }
  return runs;
}
