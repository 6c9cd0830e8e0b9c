import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePickFiles } from '../../hooks/import/usePickFiles';
import { Icon } from '../common/Icon';
import { StateMessage } from '../common/StateMessage';
import { Text } from '../common/Text';
import { TrailIllustration } from './TrailIllustration';

/** In a lower window the illustration would push the Import button out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 540;

export function EmptyLibrary(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { t } = useTranslation();
  const pickFiles = usePickFiles();
  return (
    <>
      <StateMessage
        illustration={height >= MIN_HEIGHT_FOR_ILLUSTRATION * fontScale && <TrailIllustration />}
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        action={{ label: t('library.import'), icon: 'add', onPress: pickFiles }}
      />
      <View style={[styles.note, { marginBottom: insets.bottom }]}>
        <Icon name="lock-closed-outline" size={15} color="onSurfaceVariant" />
        <Text variant="footnote" color="onSurfaceVariant" style={styles.noteText}>
          {t('library.privacyNote')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 16,
  },
  noteText: { flexShrink: 1 },
});
