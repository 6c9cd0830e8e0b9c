import type { IndexRange } from '../types/geometry';
import type { RouteStats, Segment } from '../types/route';
import { computeRouteStats } from './computeRouteStats';
import { countPoints } from './points';
import { groupSegments } from './segmentGroups';
import { includeAllSegments } from './segmentInclusion';

/** The segments of one trk, rte or Placemark. The user reads "Stage". */
export interface SegmentGroup extends Omit<Segment, 'points'> {
  /** The position in the route, from 1. Unlike groupIndex, it has no gaps. */
  number: number;
  segments: Segment[];
  /** The group's indexes in the route's path; absent when it is excluded from statistics. */
  range?: IndexRange;
}

/** A group is included in statistics when any of its segments is. */
export function listSegmentGroups(routeSegments: Segment[]): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  let startIndex = 0;
  for (const segments of groupSegments(routeSegments)) {
    const { groupIndex, name, kind } = segments[0];
    const pathPointCount = countPoints(segments.filter(segment => segment.isIncludedInStats));
    const isIncludedInStats = pathPointCount > 0;
    const range = isIncludedInStats
      ? { startIndex, endIndex: startIndex + pathPointCount - 1 }
      : undefined;
    groups.push({
      groupIndex,
      number: groups.length + 1,
      name,
      kind,
      isIncludedInStats,
      segments,
      range,
    });
    startIndex += pathPointCount;
  }
  return groups;
}

/** Returns the group's share of the route's statistics, or what it would add if it is excluded. */
export function computeGroupStats({
  segments,
  isIncludedInStats,
}: SegmentGroup): Promise<RouteStats> {
  return computeRouteStats(isIncludedInStats ? segments : includeAllSegments(segments));
}
