import type { WaypointPass } from '../geometry/findWaypointPasses';
import { findSpan } from '../geometry/pathLookup';
import { samplePath } from '../geometry/samplePath';
import type { Coordinate, RoutePath } from '../types/geometry';
import type { Waypoint } from '../types/route';
import { forEachChunk } from '../utils/scheduler';
import { computeCumulativeGain } from './computeCumulativeGain';
import { interpolateSeries } from './interpolateSeries';

/** Closer passes of one waypoint are one stop, as where a stage ends and the next one starts. */
const MIN_REVISIT_DISTANCE_M = 200;
const CHUNK_SIZE = 500;

type StopTarget = { kind: 'start' | 'finish' } | { kind: 'waypoint'; waypoint: Waypoint };

export type ItineraryStop = StopTarget & {
  pointIndex: number;
  distanceM: number;
  coordinate: Coordinate;
  /** The waypoint's own elevation, or else the line's. */
  elevationM: number | null;
  /** The gain from the route's start to this stop, and to the stop before it. */
  totalGainM: number;
  previousTotalGainM: number;
};

export interface Itinerary {
  /** The start, each pass of a waypoint and the finish; empty for a route without a path. */
  stops: ItineraryStop[];
  offRouteWaypoints: Waypoint[];
}

export async function buildItinerary(
  path: RoutePath,
  waypoints: Waypoint[],
  passes: WaypointPass[],
): Promise<Itinerary> {
  if (path.pointCount === 0) {
    return { stops: [], offRouteWaypoints: waypoints };
  }
  const gainsM = await computeCumulativeGain(path);
  const stops: ItineraryStop[] = [];
  const lastVisitsM = new Map<string, number>();

  function addStop(target: StopTarget, pointIndex: number, distanceM: number): void {
    const { coordinate, elevationM } = samplePath(path, distanceM, findSpan(path, pointIndex));
    stops.push({
      ...target,
      pointIndex,
      distanceM,
      coordinate,
      elevationM: target.kind === 'waypoint' ? (target.waypoint.ele ?? elevationM) : elevationM,
      totalGainM: target.kind === 'start' ? 0 : interpolateSeries(path.cumDist, gainsM, distanceM),
      previousTotalGainM: stops.at(-1)?.totalGainM ?? 0,
    });
  }

  const addPasses = (start: number, end: number): void => {
    for (const { waypoint, pointIndex, distanceM } of passes.slice(start, end)) {
      if (distanceM - (lastVisitsM.get(waypoint.id) ?? -Infinity) >= MIN_REVISIT_DISTANCE_M) {
        lastVisitsM.set(waypoint.id, distanceM);
        addStop({ kind: 'waypoint', waypoint }, pointIndex, distanceM);
      }
    }
  };
  addStop({ kind: 'start' }, 0, 0);
  await forEachChunk(passes.length, addPasses, CHUNK_SIZE);
  addStop({ kind: 'finish' }, path.pointCount - 1, path.distanceM);

  return { stops, offRouteWaypoints: waypoints.filter(({ id }) => !lastVisitsM.has(id)) };
}

/**
 * Returns the gain since the previous stop in whole units of unitSizeM. Rounding the totals first
 * makes the displayed gains add up to the route's displayed gain.
 */
export function getRoundedGainM(stop: ItineraryStop, unitSizeM: number): number {
  const roundGain = (gainM: number): number => Math.round(gainM / unitSizeM) * unitSizeM;
  return roundGain(stop.totalGainM) - roundGain(stop.previousTotalGainM);
}
