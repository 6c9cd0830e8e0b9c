import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';

interface PreviewFigureProps {
  label: string;
  value: string;
  caption: string;
  /** Fades `value`, hides it from screen readers and says that it is being calculated. */
  isStale?: boolean;
}

/** A figure that an edit would produce, with a caption such as the current value. */
export function PreviewFigure({
  label,
  value,
  caption,
  isStale,
}: PreviewFigureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <View aria-hidden={isStale} style={isStale && styles.stale}>
        <Figure label={label} value={value} />
      </View>
      <Text variant="caption" color="onSurfaceVariant" isTabular>
        {isStale ? t('editing.calculating') : caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  stale: { opacity: 0.4 },
});
