import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import type { Route } from '../../types/route';
import { useImportDateText } from './useImportDateText';

interface RouteLabels {
  distance: string;
  gain: string;
  waypointCount: string;
  format: string;
  importDate: string;
  /** The whole card, for screen readers. */
  accessibilityLabel: string;
}

export function useRouteLabels(route: Route): RouteLabels {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatNumber } = useFormatter();
  const importDate = useImportDateText(route.importedAt);
  const { distanceM, gainM, hasElevation } = route.stats;

  const distance = formatDistance(distanceM);
  const gain = formatElevation(hasElevation ? gainM : null);
  const waypointCount = t('library.waypointCount', {
    count: route.waypointCount,
    number: formatNumber(route.waypointCount),
  });
  const format = route.sourceFormat.toUpperCase();
  const accessibilityLabel = [
    route.name,
    route.pointCount === 0 ? waypointCount : distance,
    ...(hasElevation ? [t('library.gain', { gain })] : []),
    format,
    importDate,
  ].join(', ');
  return { distance, gain, waypointCount, format, importDate, accessibilityLabel };
}
