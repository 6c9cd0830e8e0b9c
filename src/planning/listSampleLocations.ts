import { range } from 'd3-array';
import { findPointIndex, findSpan, interpolateCoordinate } from '../geometry/pathLookup';
import { computeBearingDeg } from '../geometry/projection';
import type { Coordinate, PathSpan, RoutePath } from '../types/geometry';
import type { Waypoint } from '../types/route';

const MAX_SAMPLE_COUNT = 11;
/** The heading spans this distance, so that one switchback does not decide it. */
const HEADING_WINDOW_M = 500;

/** A coordinate that gets a forecast. */
export interface SampleLocation extends Coordinate {
  /** An index into the path, or into the waypoints of a route that has no path. */
  pointIndex: number;
  distanceM: number;
  endpoint: 'start' | 'finish' | null;
  /** The direction of travel, clockwise from north. */
  headingDeg: number | null;
  /** Set only for a route that has no path. */
  waypointName: string | null;
}

/** Returns the start, the end and every 10% of the path, or else up to 11 of the waypoints. */
export function listSampleLocations(path: RoutePath, waypoints: Waypoint[]): SampleLocation[] {
  if (path.pointCount > 0) {
    const sampleCount = path.distanceM > 0 ? MAX_SAMPLE_COUNT : 1;
    return listFractions(sampleCount).map(fraction =>
      locateOnPath(path, fraction * path.distanceM),
    );
  }
  return listFractions(Math.min(waypoints.length, MAX_SAMPLE_COUNT)).map(fraction => {
    const pointIndex = Math.round(fraction * (waypoints.length - 1));
    const { lat, lon, name } = waypoints[pointIndex];
    return {
      lat,
      lon,
      pointIndex,
      distanceM: 0,
      endpoint: null,
      headingDeg: null,
      waypointName: name,
    };
  });
}

/** Returns `count` evenly spaced values from 0 to 1. */
function listFractions(count: number): number[] {
  return range(count).map(index => index / Math.max(count - 1, 1));
}

function locateOnPath(path: RoutePath, distanceM: number): SampleLocation {
  const pointIndex = distanceM === 0 ? 0 : findPointIndex(path, distanceM);
  const span = findSpan(path, pointIndex);
  return {
    ...interpolateCoordinate(path, distanceM, span),
    pointIndex,
    distanceM,
    endpoint: getEndpoint(path, distanceM),
    headingDeg: computeHeadingDeg(path, distanceM, span),
    waypointName: null,
  };
}

function getEndpoint(path: RoutePath, distanceM: number): SampleLocation['endpoint'] {
  if (distanceM === 0) {
    return 'start';
  }
  return distanceM === path.distanceM ? 'finish' : null;
}

/** Looks ahead of distanceM, and behind it only where the span ends. */
function computeHeadingDeg(path: RoutePath, distanceM: number, span: PathSpan): number | null {
  const endM = Math.min(distanceM + HEADING_WINDOW_M, path.cumDist[span.endIndex]);
  const startM = Math.max(endM - HEADING_WINDOW_M, path.cumDist[span.startIndex]);
  if (startM === endM) {
    return null;
  }
  return computeBearingDeg(
    interpolateCoordinate(path, startM, span),
    interpolateCoordinate(path, endM, span),
  );
}
