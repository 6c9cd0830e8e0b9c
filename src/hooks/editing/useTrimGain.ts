import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { computeRouteStats } from '../../geometry/computeRouteStats';
import { trimSegments } from '../../geometry/trimSegments';
import type { IndexRange } from '../../types/geometry';
import type { RouteDetail } from '../../types/route';

/** Above this, computing the gain would stall a drag, so it waits for DRAG_PAUSE_MS. */
const MAX_LIVE_GAIN_POINT_COUNT = 50_000;
const DRAG_PAUSE_MS = 200;

interface TrimGain {
  gainM: number;
  /** True while a large route's gainM belongs to an earlier range. */
  isStale: boolean;
}

/** Returns the gain after a trim to keptRange, from the functions that save the trim. */
export function useTrimGain(
  { route, segments, path }: RouteDetail,
  keptRange: IndexRange,
): TrimGain {
  const isLive = path.pointCount <= MAX_LIVE_GAIN_POINT_COUNT;
  const [queriedRange, setQueriedRange] = useState(keptRange);
  const { data: stats = route.stats, isFetching } = useQuery({
    queryKey: ['trimStats', route.id, route.editVersion, queriedRange],
    queryFn: () => computeRouteStats(trimSegments(segments, path, queriedRange)),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  // One computation runs at a time, and the ranges that a drag passes meanwhile are skipped.
  useEffect(() => {
    if (isFetching) {
      return undefined;
    }
    const timeout = setTimeout(() => setQueriedRange(keptRange), isLive ? 0 : DRAG_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [keptRange, isFetching, isLive]);

  return { gainM: stats.gainM, isStale: !isLive && (isFetching || queriedRange !== keptRange) };
}
