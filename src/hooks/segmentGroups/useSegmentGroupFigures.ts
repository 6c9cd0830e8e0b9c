import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import { computeGroupStats, type SegmentGroup } from '../../geometry/segmentGroupSummaries';
import type { IconName } from '../../types/icon';
import type { RouteDetail } from '../../types/route';
import { useGroupDurations } from '../plan/useGroupDurations';
import { useDerivedRouteData } from '../queries/useDerivedRouteData';

interface SegmentGroupFigure {
  label: string;
  value: string;
  icon?: IconName;
}

/** Returns the group's distance, gain and estimated time, or undefined while they are computed. */
export function useSegmentGroupFigures(
  detail: RouteDetail,
  group: SegmentGroup,
): SegmentGroupFigure[] | undefined {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatDuration } = useFormatter();
  const stats = useDerivedRouteData(detail, ['groupStats', group.groupIndex], () =>
    computeGroupStats(group),
  );
  const durationS = useGroupDurations(detail)?.get(group.groupIndex);
  if (!stats || durationS === undefined) {
    return undefined;
  }
  return [
    { label: t('route.stats.distance'), value: formatDistance(stats.distanceM) },
    {
      label: t('route.stats.gain'),
      value: formatElevation(stats.hasElevation ? stats.gainM : null),
      icon: 'mdi:arrow-top-right',
    },
    { label: t('plan.estimatedTime'), value: formatDuration(durationS), icon: 'time-outline' },
  ];
}
