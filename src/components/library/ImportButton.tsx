import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePickFiles } from '../../hooks/import/usePickFiles';
import { FLOATING_SHADOW, RADII } from '../../theme/metrics';
import { Button } from '../common/Button';

const MARGIN = 16;

/** The button that floats over the Library's list. */
export function ImportButton(): ReactElement {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const pickFiles = usePickFiles();
  return (
    <Button
      label={t('library.import')}
      icon="add"
      onPress={pickFiles}
      style={[
        styles.button,
        { marginRight: insets.right + MARGIN, marginBottom: insets.bottom + MARGIN },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    paddingHorizontal: 22,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
