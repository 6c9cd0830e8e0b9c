import { range } from 'd3-array';
import { useState } from 'react';
import {
  getDefaultStartMs,
  getEarliestStartMs,
  getLocalTime,
  getTimeMs,
  START_DAY_COUNT,
  type LocalTime,
} from '../../planning/startTime';
import type { RoutePlan } from './useRoutePlan';

export interface StartTimeDraft {
  /** Always in the future. */
  startMs: number;
  localTime: LocalTime;
  epochDays: number[];
  /** The earliest hour of the chosen day, and the earliest minute of the chosen hour. */
  minHour: number;
  minMinute: number;
  changeTime: (changes: Partial<LocalTime>) => void;
}

export function useStartTimeDraft({ schedule, timeZone, nowMs }: RoutePlan): StartTimeDraft {
  const [chosenMs, setChosenMs] = useState(
    () => schedule?.startMs ?? getDefaultStartMs(nowMs, timeZone),
  );
  const earliestMs = getEarliestStartMs(nowMs);
  const startMs = Math.max(chosenMs, earliestMs);
  const earliest = getLocalTime(earliestMs, timeZone);
  const localTime = getLocalTime(startMs, timeZone);
  const isFirstDay = localTime.epochDay === earliest.epochDay;
  return {
    startMs,
    localTime,
    epochDays: range(earliest.epochDay, earliest.epochDay + START_DAY_COUNT),
    minHour: isFirstDay ? earliest.hour : 0,
    minMinute: isFirstDay && localTime.hour === earliest.hour ? earliest.minute : 0,
    changeTime: changes => setChosenMs(getTimeMs({ ...localTime, ...changes }, timeZone)),
  };
}
