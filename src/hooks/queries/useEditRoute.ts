import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { editRoute, invertChanges, type RouteChanges } from '../../services/editRoute';
import { showSnackbar } from '../../stores/snackbarStore';
import type { RouteDetail } from '../../types/route';
import { getRouteDetailQueryKey } from './useRouteDetailQuery';
import { useRouteWrite } from './useRouteWrite';

export type ApplyEdit = (
  buildChanges: () => RouteChanges | Promise<RouteChanges>,
  confirmationText: string,
) => Promise<boolean>;

/**
 * Returns the function that edits `detail`, confirms it in a snackbar with Undo, and resolves with
 * whether the edit was saved. It does nothing when `detail` is no longer the current version.
 */
export function useEditRoute(detail: RouteDetail): ApplyEdit {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const runWrite = useRouteWrite();
  const { t } = useTranslation();
  const queryKey = getRouteDetailQueryKey(detail.route.id);

  /** The cache also holds plan changes, which leave editVersion as it is. */
  function getCachedDetail(): RouteDetail | undefined {
    return queryClient.getQueryData<RouteDetail>(queryKey);
  }

  function undoEdit(edited: RouteDetail, changes: RouteChanges): void {
    runWrite(async () => {
      const restored = await editRoute(
        adapters,
        getCachedDetail() ?? edited,
        invertChanges(detail, changes),
      );
      queryClient.setQueryData(queryKey, restored);
      showSnackbar({ text: t('common.undone') });
    });
  }

  return async (buildChanges, confirmationText) => {
    const current = getCachedDetail() ?? detail;
    if (current.route.editVersion !== detail.route.editVersion) {
      return false;
    }
    return runWrite(async () => {
      const changes = await buildChanges();
      const edited = await editRoute(adapters, current, changes);
      queryClient.setQueryData(queryKey, edited);
      adapters.haptics.playEffect('success');
      showSnackbar({
        text: confirmationText,
        action: { label: t('common.undo'), onPress: () => undoEdit(edited, changes) },
      });
    });
  };
}
