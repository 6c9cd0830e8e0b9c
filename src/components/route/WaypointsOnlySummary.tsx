import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';

interface WaypointsOnlySummaryProps {
  waypointCount: number;
}

/** Replaces the statistics of a route that has no line. */
export function WaypointsOnlySummary({ waypointCount }: WaypointsOnlySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.row}>
      <Figure label={t('route.stats.waypoints')} value={formatNumber(waypointCount)} />
      <Text variant="footnote" color="onSurfaceVariant" style={styles.note}>
        {t('route.waypointsOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 24 },
  note: { flexGrow: 1, flexBasis: 180 },
});
