import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import type { RouteStats } from '../../types/route';
import { Figure } from '../common/Figure';

interface StatsCardProps {
  stats: RouteStats;
}

export function StatsCard({ stats }: StatsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const figures = [
    { key: 'distance', size: 'large', value: formatDistance(stats.distanceM) },
    { key: 'gain', size: 'large', value: formatElevation(stats.hasElevation ? stats.gainM : null) },
    { key: 'loss', size: 'large', value: formatElevation(stats.hasElevation ? stats.lossM : null) },
    { key: 'duration', size: 'small', value: formatDuration(stats.durationS) },
    { key: 'highest', size: 'small', value: formatElevation(stats.maxEleM) },
    { key: 'lowest', size: 'small', value: formatElevation(stats.minEleM) },
  ] as const;

  return (
    <View style={styles.grid}>
      {figures.map(({ key, size, value }) => (
        <Figure
          key={key}
          label={t(`route.stats.${key}`)}
          value={value}
          size={size}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  // Three columns, or fewer when large text makes the figures wider.
  cell: { flexGrow: 1, minWidth: '33%', paddingRight: 4 },
});
