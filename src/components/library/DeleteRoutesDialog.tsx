import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useRouteWrite } from '../../hooks/queries/useRouteWrite';
import { deleteRoutes } from '../../services/deleteRoutes';
import { showSnackbar } from '../../stores/snackbarStore';
import type { Route } from '../../types/route';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteRoutesDialogProps {
  /** At least one route. */
  routes: Route[];
  /** Called on Cancel, and on confirmation before the deletion starts. */
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteRoutesDialog({
  routes,
  onClose,
  onDeleted,
}: DeleteRoutesDialogProps): ReactElement {
  const adapters = useAdapters();
  const runWrite = useRouteWrite();
  const { t } = useTranslation();
  const values = { count: routes.length, name: routes[0].name };

  async function handleConfirm(): Promise<void> {
    onClose();
    if (await runWrite(() => deleteRoutes(adapters, routes))) {
      adapters.haptics.playEffect('deletion');
      showSnackbar({ text: t('library.deleted', values) });
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      title={t('library.deleteTitle', values)}
      message={t('library.deleteMessage', values)}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
