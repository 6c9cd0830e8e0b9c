import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';

interface ButtonPairProps extends Omit<ButtonProps, 'style'> {
  cancelLabel?: string;
  onCancel: () => void;
}

/** Cancel beside the main action. The two stack when their labels do not fit in one row. */
export function ButtonPair({ cancelLabel, onCancel, ...action }: ButtonPairProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.button}
      />
      <Button {...action} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
