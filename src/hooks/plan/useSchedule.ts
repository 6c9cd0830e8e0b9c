import { useMemo } from 'react';
import { getFullRange } from '../../geometry/pathLookup';
import { listDailyRanges } from '../../planning/listDailyRanges';
import { buildSchedule, type Schedule } from '../../planning/schedule';
import type { Timeline } from '../../planning/timeline';
import type { RouteDetail } from '../../types/route';

interface PlannedStart {
  startMs: number | null;
  timeZone: string;
  isOneGroupPerDay: boolean;
}

/** Returns null without a timeline or a startMs. */
export function useSchedule(
  { segments, path }: RouteDetail,
  timeline: Timeline | undefined,
  { startMs, timeZone, isOneGroupPerDay }: PlannedStart,
): Schedule | null {
  return useMemo(() => {
    if (!timeline || startMs === null) {
      return null;
    }
    const legRanges = isOneGroupPerDay ? listDailyRanges(segments, path) : [getFullRange(path)];
    return buildSchedule(path, timeline, { startMs, timeZone, legRanges });
  }, [segments, path, timeline, startMs, timeZone, isOneGroupPerDay]);
}
