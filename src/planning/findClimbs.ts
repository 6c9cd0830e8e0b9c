import { forEachChunk } from '../utils/scheduler';
import type { ResampledSpan } from './resampleProfile';

export const MIN_CLIMB_LENGTH_M = 500;
export const MIN_CLIMB_GRADE_PERCENT = 3;
const MAX_DIP_LENGTH_M = 1_000;
const MAX_DIP_DEPTH_M = 40;
/** Keeps a value that is exactly at a limit from failing it through rounding error. */
const EPSILON = 1e-6;

const CATEGORIES = [
  { category: 'HC', minScore: 80_000 },
  { category: '1', minScore: 64_000 },
  { category: '2', minScore: 32_000 },
  { category: '3', minScore: 16_000 },
  { category: '4', minScore: 8_000 },
] as const;

type ClimbCategory = (typeof CATEGORIES)[number]['category'];

export interface Climb {
  startM: number;
  endM: number;
  /** The elevation of the top minus that of the foot. */
  heightM: number;
}

/** A possible climb. startEleM is relative to the start of its segment. */
interface Ascent extends Climb {
  startEleM: number;
}

/** Returns the climbs in route order. A climb never continues from one segment into the next. */
export async function findClimbs(profile: ResampledSpan[]): Promise<Climb[]> {
  const ascentsBySpan: Ascent[][] = [];
  for (const span of profile) {
    ascentsBySpan.push(await findAscents(span));
  }
  return ascentsBySpan
    .flat()
    .filter(({ startM, endM }) => endM - startM >= MIN_CLIMB_LENGTH_M - EPSILON)
    .map(({ startM, endM, heightM }) => ({ startM, endM, heightM }));
}

export function getAverageGradePercent({ startM, endM, heightM }: Climb): number {
  return (100 * heightM) / (endM - startM);
}

/** The score is the length in metres times the average gradePercent. */
export function getClimbCategory(climb: Climb): ClimbCategory | null {
  const score = (climb.endM - climb.startM) * getAverageGradePercent(climb);
  return CATEGORIES.find(({ minScore }) => score > minScore + EPSILON)?.category ?? null;
}

/** Starts with each steep step as an ascent of its own and merges them across short dips. */
async function findAscents({ startM, stepM, risesM }: ResampledSpan): Promise<Ascent[]> {
  const ascents: Ascent[] = [];
  let eleM = 0;
  await forEachChunk(risesM.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const step = {
        startM: startM + index * stepM,
        endM: startM + (index + 1) * stepM,
        startEleM: eleM,
        heightM: risesM[index],
      };
      if (isSteepEnough(step)) {
        appendAscent(ascents, step);
      }
      eleM += risesM[index];
    }
  });
  return ascents;
}

/** Appends `next`, which first absorbs every earlier ascent that it can merge with. */
function appendAscent(ascents: Ascent[], next: Ascent): void {
  let merged = next;
  for (let index = ascents.length - 1; index >= 0; index--) {
    const previous = ascents[index];
    if (merged.startM - previous.endM > MAX_DIP_LENGTH_M) {
      break;
    }
    const heightM = merged.startEleM + merged.heightM - previous.startEleM;
    const candidate = { ...previous, endM: merged.endM, heightM };
    if (isShortDip(previous, merged) && isSteepEnough(candidate)) {
      merged = candidate;
      ascents.splice(index);
    }
  }
  ascents.push(merged);
}

/** A dip is short when the ascent on each side of it is at least as long and as high. */
function isShortDip(before: Ascent, after: Ascent): boolean {
  const lengthM = after.startM - before.endM;
  const depthM = before.startEleM + before.heightM - after.startEleM;
  return (
    lengthM <= Math.min(before.endM - before.startM, after.endM - after.startM) + EPSILON &&
    depthM <= Math.min(before.heightM, after.heightM, MAX_DIP_DEPTH_M)
  );
}

function isSteepEnough(climb: Climb): boolean {
  return getAverageGradePercent(climb) >= MIN_CLIMB_GRADE_PERCENT - EPSILON;
}
