import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { buildTimeline, type Timeline } from '../../planning/timeline';
import type { RouteDetail } from '../../types/route';
import { getObjectId } from '../../utils/getObjectId';
import { usePace } from './usePace';
import { useTerrain } from './useTerrain';

/** After a change of pace, returns the previous timeline until the new one is ready. */
export function useTimeline({ route, path }: RouteDetail): Timeline | undefined {
  const pace = usePace(route);
  const terrain = useTerrain(path);
  const { data: timeline } = useQuery({
    queryKey: ['timeline', getObjectId(path), pace],
    queryFn: terrain ? () => buildTimeline(terrain.profile, pace) : skipToken,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return terrain && timeline;
}
