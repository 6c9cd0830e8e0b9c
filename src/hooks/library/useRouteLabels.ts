import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import type { Route } from '../../types/route';
import { useImportDateText } from './useImportDateText';

interface RouteLabels {
  /** The distance, or the waypoint count of a route without lines. */
  extent: string;
  gain: string;
  format: string;
  importDate: string;
  /** The whole card, for screen readers. */
  accessibilityLabel: string;
}

export function useRouteLabels(route: Route): RouteLabels {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();
  const importDate = useImportDateText(route.importedAt);
  const { distanceM, gainM, hasElevation } = route.stats;

  const extent =
    route.pointCount > 0
      ? formatDistance(distanceM)
      : t('common.waypointCount', { count: route.waypointCount });
  const gain = formatElevation(hasElevation ? gainM : null);
  const format = route.sourceFormat.toUpperCase();
  const accessibilityLabel = [
    route.name,
    extent,
    ...(hasElevation ? [t('library.gain', { gain })] : []),
    format,
    importDate,
  ].join(', ');
  return { extent, gain, format, importDate, accessibilityLabel };
}
