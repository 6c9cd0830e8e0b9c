import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/SettingsContext';
import { ELEVATION_RAMP } from '../../theme/mapColors';
import { RADII } from '../../theme/metrics';
import type { RouteStats } from '../../types/route';
import { MapText } from './MapText';

interface ElevationLegendProps {
  stats: RouteStats;
}

export function ElevationLegend({ stats }: ElevationLegendProps): ReactElement {
  const { t } = useTranslation();
  const { GradientView } = useAdapters();
  const { formatElevation } = useFormatter();
  const lowest = formatElevation(stats.minEleM);
  const highest = formatElevation(stats.maxEleM);

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.elevationLegend', { lowest, highest })}
      style={styles.legend}
    >
      <MapText color="onSurfaceVariant">{lowest}</MapText>
      <View style={styles.ramp}>
        <GradientView {...ELEVATION_RAMP} width={104} height={8} />
      </View>
      <MapText color="onSurfaceVariant">{highest}</MapText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  ramp: { overflow: 'hidden', borderRadius: RADII.pill },
});
