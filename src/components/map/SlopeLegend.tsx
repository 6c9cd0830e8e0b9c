import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GRADE_BANDS } from '../../geometry/grade';
import { GRADE_COLORS } from '../../theme/gradeColors';
import { MapText } from './MapText';

/** Spreads the grade bands over the width of its parent. */
export function SlopeLegend(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('map.slopeLegend')} style={styles.legend}>
      {GRADE_BANDS.map(band => (
        <View key={band} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: GRADE_COLORS[band] }]} />
          <MapText color="onSurfaceVariant">{t(`map.gradeBands.${band}`)}</MapText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 4 },
  band: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
