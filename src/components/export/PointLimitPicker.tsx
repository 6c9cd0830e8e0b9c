import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ExportSummary } from '../../services/export/summarizeExport';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface PointLimitPickerProps {
  summary: ExportSummary;
  selectedLimit: number | undefined;
  onSelect: (limit: number | undefined) => void;
}

export function PointLimitPicker({
  summary,
  selectedLimit,
  onSelect,
}: PointLimitPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { pointLimits, pointCount, sourcePointCount, exceedsPointLimit } = summary;
  const counts = { kept: formatNumber(pointCount), total: formatNumber(sourcePointCount) };
  const resultText = selectedLimit === undefined ? null : t('exporting.limitedPoints', counts);
  useAnnouncement(resultText);

  return (
    <View style={styles.container}>
      <View>
        <Text variant="subtitle">{t('exporting.limitPoints')}</Text>
        <Text variant="footnote" color="onSurfaceVariant">
          {resultText ?? t('exporting.limitPointsHint')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('exporting.limitPoints')} style={styles.chips}>
        {[undefined, ...pointLimits].map(limit => (
          <Chip
            key={limit ?? 'none'}
            role="radio"
            label={limit === undefined ? t('exporting.allPoints') : formatNumber(limit)}
            isSelected={limit === selectedLimit}
            onPress={() => onSelect(limit)}
          />
        ))}
      </View>
      {exceedsPointLimit && <Notice tone="warning" text={t('exporting.limitExceeded')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingHorizontal: 14, paddingVertical: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
