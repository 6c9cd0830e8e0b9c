import { getCoordinate } from '../../geometry/points';
import type { Pace } from '../../planning/pace';
import type { Schedule } from '../../planning/schedule';
import { getUpcomingStartMs } from '../../planning/startTime';
import type { Timeline } from '../../planning/timeline';
import { findTimeZone } from '../../planning/timeZones';
import type { RouteDetail } from '../../types/route';
import { useCurrentTime } from './useCurrentTime';
import { usePace } from './usePace';
import { useSchedule } from './useSchedule';
import { useTimeline } from './useTimeline';

export interface RoutePlan {
  pace: Pace;
  /** undefined while it is computed. */
  timeline: Timeline | undefined;
  /** null without an upcoming start time. */
  schedule: Schedule | null;
  /** The zone of the route's start. Every time in the plan is shown in it. */
  timeZone: string;
  nowMs: number;
}

export function useRoutePlan(detail: RouteDetail): RoutePlan {
  const { route, path, waypoints } = detail;
  const pace = usePace(route);
  const timeline = useTimeline(detail);
  const nowMs = useCurrentTime();
  const startMs = path.distanceM > 0 ? getUpcomingStartMs(route.plannedStartAt, nowMs) : null;
  const origin = path.pointCount > 0 ? getCoordinate(path, 0) : waypoints.at(0);
  const timeZone = origin ? findTimeZone(origin) : 'UTC';
  const { isOneGroupPerDay } = route;
  const schedule = useSchedule(detail, timeline, { startMs, timeZone, isOneGroupPerDay });
  return { pace, timeline, schedule, timeZone, nowMs };
}
