import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface SelectionSummaryProps {
  target: MapTarget;
  onShowList: () => void;
  onClear: () => void;
}

/** Replaces the statistics while the map shows one stage, climb or waypoint. */
export function SelectionSummary({
  target: { title, subtitle },
  onShowList,
  onClear,
}: SelectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('route.selection.announcement', { title }));
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="footnote"
          color="onSurfaceVariant"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="list"
        variant="round"
        color="onAccentContainer"
        label={t('route.selection.showList')}
        onPress={onShowList}
      />
      <IconButton
        icon="close"
        variant="round"
        color="onSurfaceVariant"
        label={t('route.selection.clear')}
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  text: { flex: 1, paddingRight: 4 },
});
