import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RouteStats } from '../../types/route';
import { Figure } from '../common/Figure';

const FIGURE_PAIRS = [
  ['distance', 'duration'],
  ['gain', 'highest'],
  ['loss', 'lowest'],
] as const;

interface StatsCardProps {
  stats: RouteStats;
}

/** Each pair of figures is a column, or a row when the text is large. */
export function StatsCard({ stats }: StatsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const styles = useIsLargeText() ? rowStyles : columnStyles;
  const values = {
    distance: formatDistance(stats.distanceM),
    duration: formatDuration(stats.durationS),
    gain: formatElevation(stats.hasElevation ? stats.gainM : null),
    highest: formatElevation(stats.maxEleM),
    loss: formatElevation(stats.hasElevation ? stats.lossM : null),
    lowest: formatElevation(stats.minEleM),
  };

  return (
    <View style={styles.card}>
      {FIGURE_PAIRS.map(pair => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map((name, index) => (
            <Figure
              key={name}
              label={t(`route.stats.${name}`)}
              value={values[name]}
              size={index === 0 ? 'large' : 'small'}
              style={styles.figure}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const columnStyles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  pair: { minWidth: '30%', gap: 8 },
  figure: { paddingRight: 4 },
});

const rowStyles = StyleSheet.create({
  card: { gap: 4 },
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { minWidth: '50%', paddingRight: 4 },
});
