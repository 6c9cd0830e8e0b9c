import { useTranslation } from 'react-i18next';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { useAdapters } from '../../context/AdaptersContext';
import { reverseSegments } from '../../geometry/reverseSegments';
import { getFallbackNames } from '../../i18n/getFallbackNames';
import { duplicateRoute } from '../../services/duplicateRoute';
import { restoreOriginal } from '../../services/restoreOriginal';
import { showSnackbar } from '../../stores/snackbarStore';
import type { RouteDetail } from '../../types/route';
import { truncateText } from '../../utils/truncateText';
import { useEditRoute } from '../queries/useEditRoute';
import { useSaveNewRoute } from '../queries/useSaveNewRoute';

/** Each action reports its outcome in the snackbar. */
interface RouteActions {
  /** Resolves with whether the name was saved. */
  renameRoute: (name: string) => Promise<boolean>;
  reverseRoute: () => void;
  copyRoute: () => void;
  restoreRoute: () => void;
}

/** The route menu's actions that need no screen of their own. */
export function useRouteActions(detail: RouteDetail): RouteActions {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const applyEdit = useEditRoute(detail);
  const saveNewRoute = useSaveNewRoute();

  function formatCopyName(): string {
    const maxLength = MAX_ROUTE_NAME_LENGTH - t('editing.duplicate.name', { name: '' }).length;
    return t('editing.duplicate.name', { name: truncateText(detail.route.name, maxLength) });
  }

  async function restoreRoute(): Promise<void> {
    let isUnreadable = false;
    await applyEdit(
      () =>
        restoreOriginal(adapters.fileSystem, detail.route, getFallbackNames(t)).catch(error => {
          isUnreadable = true;
          throw error;
        }),
      t('editing.restore.confirmation'),
    );
    if (isUnreadable) {
      showSnackbar({ text: t('editing.restore.unreadable'), isError: true });
    }
  }

  return {
    renameRoute: name => applyEdit(() => ({ name }), t('editing.rename.confirmation')),
    reverseRoute: () =>
      applyEdit(
        async () => ({ segments: await reverseSegments(detail.segments) }),
        t(
          detail.route.stats.hasTime
            ? 'editing.reverse.timestampConfirmation'
            : 'editing.reverse.confirmation',
        ),
      ),
    copyRoute: () =>
      saveNewRoute(
        () => duplicateRoute(adapters, detail, formatCopyName()),
        t('editing.duplicate.confirmation'),
      ),
    restoreRoute,
  };
}
