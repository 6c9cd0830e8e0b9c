import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonPair } from './ButtonPair';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that discards something. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
      <ButtonPair
        label={confirmLabel}
        variant="destructive"
        onPress={onConfirm}
        cancelLabel={cancelLabel}
        onCancel={onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -8, marginBottom: 4 },
});
