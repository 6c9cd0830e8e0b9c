import { useMemo, useState } from 'react';
import { listDailyRanges } from '../../planning/listDailyRanges';
import type { RouteDetail } from '../../types/route';
import type { RoutePlan } from './useRoutePlan';

/** A new plan with a longer moving time defaults to one segment group per day. */
const MAX_SINGLE_DAY_DURATION_S = 12 * 3600;

interface GroupPerDayDraft {
  isAvailable: boolean;
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

/** Holds the unsaved value of the route's isOneGroupPerDay. */
export function useGroupPerDayDraft(
  { route, segments, path }: RouteDetail,
  { schedule, timeline }: RoutePlan,
): GroupPerDayDraft {
  const [chosenValue, setChosenValue] = useState(schedule ? route.isOneGroupPerDay : null);
  const isAvailable = useMemo(() => listDailyRanges(segments, path).length > 1, [segments, path]);
  const defaultValue = (timeline?.durationS ?? 0) > MAX_SINGLE_DAY_DURATION_S;
  return {
    isAvailable,
    isOn: isAvailable && (chosenValue ?? defaultValue),
    setIsOn: setChosenValue,
  };
}
