import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/screenParams';
import { useUnsavedEditStore } from '../../stores/unsavedEditStore';
import { ConfirmDialog } from './ConfirmDialog';

/** While it is mounted, leaving the screen asks first and incoming files wait. */
export function UnsavedEditGuard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    useUnsavedEditStore.setState({ hasUnsavedEdit: true });
    return () => useUnsavedEditStore.setState({ hasUnsavedEdit: false });
  }, []);

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
