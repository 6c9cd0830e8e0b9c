import { DAY_MS, MINUTE_MS } from '../constants/time';
import { getCoordinate } from '../geometry/points';
import type { Coordinate, IndexRange, RoutePath } from '../types/geometry';
import { getLocalTime, getTimeMs } from './startTime';
import { getElapsedS, type Timeline } from './timeline';

/** Keeps a distance at the end of a leg from reaching the next leg through rounding error. */
const EPSILON_M = 1e-6;

/** A part of the route that is travelled without an overnight stop. */
interface ScheduleLeg {
  startM: number;
  endM: number;
  startMs: number;
  finishMs: number;
  finishCoordinate: Coordinate;
}

/** A timeline that begins at a chosen start time. */
export interface Schedule {
  startMs: number;
  timeline: Timeline;
  /** At least one, in route order. */
  legs: ScheduleLeg[];
}

interface ScheduleOptions {
  startMs: number;
  timeZone: string;
  legRanges: IndexRange[];
}

/** Each leg starts at the clock time of startMs, on the first day that the leg before it allows. */
export function buildSchedule(
  path: RoutePath,
  timeline: Timeline,
  { startMs, timeZone, legRanges }: ScheduleOptions,
): Schedule {
  const localStart = getLocalTime(startMs, timeZone);
  const legs: ScheduleLeg[] = [];
  let { epochDay } = localStart;
  let legStartMs = startMs;
  for (const { startIndex, endIndex } of legRanges) {
    const startM = path.cumDist[startIndex];
    const endM = path.cumDist[endIndex];
    const durationMs = getDurationMs(timeline, startM, endM);
    legs.push({
      startM,
      endM,
      startMs: legStartMs,
      finishMs: legStartMs + durationMs,
      finishCoordinate: getCoordinate(path, endIndex),
    });
    epochDay += Math.floor(durationMs / DAY_MS) + 1;
    legStartMs = getTimeMs({ ...localStart, epochDay }, timeZone);
  }
  return { startMs, timeline, legs };
}

export function getLastLeg({ legs }: Schedule): ScheduleLeg {
  return legs[legs.length - 1];
}

/** Where two legs meet, returns the finish of the earlier one. */
export function getArrivalMs(schedule: Schedule, distanceM: number): number {
  const leg =
    schedule.legs.find(({ endM }) => distanceM <= endM + EPSILON_M) ?? getLastLeg(schedule);
  return leg.startMs + getDurationMs(schedule.timeline, leg.startM, distanceM);
}

/** Rounds to whole minutes, so that a displayed arrival is the start plus the displayed duration. */
function getDurationMs(timeline: Timeline, startM: number, endM: number): number {
  const durationS = getElapsedS(timeline, endM) - getElapsedS(timeline, startM);
  return Math.round(durationS / 60) * MINUTE_MS;
}
