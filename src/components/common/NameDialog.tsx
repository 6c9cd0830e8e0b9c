import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { ButtonPair } from './ButtonPair';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  label: string;
  initialName: string;
  /** Receives a trimmed, non-empty name that differs from initialName. */
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

/** Prompts for the new name of a route or a stage. */
export function NameDialog({
  title,
  label,
  initialName,
  onSubmit,
  onCancel,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (name === initialName) {
      onCancel();
    } else if (name !== '') {
      onSubmit(name);
    }
  }

  return (
    <Dialog title={title} hasPendingWork={name !== initialName} onDismiss={onCancel}>
      <TextField
        label={label}
        defaultValue={initialName}
        error={hasSubmitted && name === '' ? t('common.nameRequired') : undefined}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={text => setName(text.trim())}
        onSubmitEditing={handleSubmit}
      />
      <ButtonPair label={t('common.save')} onPress={handleSubmit} onCancel={onCancel} />
    </Dialog>
  );
}
