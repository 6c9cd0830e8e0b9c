import { bisector } from 'd3-array';
import type { Coordinate, PathSpan, RoutePath } from '../types/geometry';
import { findEdgeApproach, type Pass } from './findPasses';
import { findPointIndex, findSpan } from './pathLookup';
import { createLocalProjection } from './projection';

/**
 * The cost of moving a handle one metre along the route, in metres of offset from the touch.
 * A drag therefore stays on its pass of an overlapping line, and for a tap it only breaks ties.
 */
const TRAVEL_WEIGHTS = { drag: 0.1, tap: 0.001 };
/** Edges that cannot lower the cost by this fraction are skipped, at any point density. */
const COST_TOLERANCE = 0.02;

export interface SnapOptions {
  /** The point that the handle is on. */
  currentIndex: number;
  gesture: keyof typeof TRAVEL_WEIGHTS;
  /** Lets the handle pass between the two ends of a loop. */
  wrapsAround?: boolean;
}

/** Returns the index of the point that a handle moves to for a touch at target. */
export function snapToPath(
  path: RoutePath,
  target: Coordinate,
  { currentIndex, gesture, wrapsAround }: SnapOptions,
): number {
  const project = createLocalProjection(target);
  const travelWeight = TRAVEL_WEIGHTS[gesture];
  const currentM = path.cumDist[currentIndex];

  function computeCost({ offsetM, distanceM }: Pass): number {
    const directM = Math.abs(distanceM - currentM);
    const travelM = wrapsAround ? Math.min(directM, path.distanceM - directM) : directM;
    return offsetM + travelWeight * travelM;
  }

  let best = findEdgeApproach(path, findSpan(path, currentIndex), currentIndex, project);
  let bestCost = computeCost(best);
  // Beyond reachM, the travel alone costs more than staying.
  const reachM = bestCost / travelWeight;
  const canWrap = wrapsAround && reachM >= Math.min(currentM, path.distanceM - currentM);
  const spans = canWrap ? path.spans : selectSpans(path, currentM - reachM, currentM + reachM);
  for (const span of spans) {
    let index = span.startIndex;
    while (index < span.endIndex) {
      const approach = findEdgeApproach(path, span, index, project);
      const cost = computeCost(approach);
      if (cost < bestCost) {
        best = approach;
        bestCost = cost;
      }
      // One metre along the line lowers the cost by at most 1 + travelWeight.
      const skippedM = (cost - bestCost * (1 - COST_TOLERANCE)) / (1 + travelWeight);
      index = findPointIndex(path, path.cumDist[index + 1] + skippedM, span);
    }
  }
  return best.pointIndex;
}

/** Returns the spans that overlap the distances from startM to endM. */
function selectSpans({ spans, cumDist }: RoutePath, startM: number, endM: number): PathSpan[] {
  return spans.slice(
    bisector((span: PathSpan) => cumDist[span.endIndex]).left(spans, startM),
    bisector((span: PathSpan) => cumDist[span.startIndex]).right(spans, endM),
  );
}
