import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { estimateGroupDurations } from '../../planning/estimateGroupDurations';
import type { RouteDetail } from '../../types/route';
import { getObjectId } from '../../utils/getObjectId';
import { usePace } from './usePace';
import { useTerrain } from './useTerrain';

/** Returns the estimated seconds of each segment group by groupIndex, at the route's pace. */
export function useGroupDurations(detail: RouteDetail): Map<number, number> | undefined {
  const { route, segments, path } = detail;
  const pace = usePace(route);
  const terrain = useTerrain(path);
  const { data: durationsS } = useQuery({
    queryKey: ['groupDurations', getObjectId(segments), pace],
    queryFn: terrain ? () => estimateGroupDurations(segments, terrain.profile, pace) : skipToken,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return terrain && durationsS;
}
