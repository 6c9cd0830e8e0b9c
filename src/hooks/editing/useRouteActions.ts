import { useTranslation } from 'react-i18next';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { useAdapters } from '../../context/AdaptersContext';
import { reverseSegments } from '../../geometry/reverseSegments';
import { getFallbackNames } from '../../i18n/getFallbackNames';
import { useStackNavigation } from '../../navigation/screenParams';
import { duplicateRoute } from '../../services/duplicateRoute';
import { restoreOriginal } from '../../services/restoreOriginal';
import { showSnackbar } from '../../stores/snackbarStore';
import type { RouteDetail } from '../../types/route';
import { truncateText } from '../../utils/truncateText';
import { useEditRoute } from '../queries/useEditRoute';
import { useRouteWrite } from '../queries/useRouteWrite';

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
  const navigation = useStackNavigation();
  const applyEdit = useEditRoute(detail);
  const runWrite = useRouteWrite();

  function formatCopyName(): string {
    const maxLength = MAX_ROUTE_NAME_LENGTH - t('editing.duplicate.name', { name: '' }).length;
    return t('editing.duplicate.name', { name: truncateText(detail.route.name, maxLength) });
  }

  async function saveCopy(): Promise<void> {
    const { id: routeId } = await duplicateRoute(adapters, detail, formatCopyName());
    adapters.haptics.playEffect('success');
    showSnackbar({
      text: t('editing.duplicate.confirmation'),
      action: {
        label: t('editing.duplicate.open'),
        onPress: () => navigation.navigate('RouteMap', { routeId }),
      },
    });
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
    copyRoute: () => runWrite(saveCopy),
    restoreRoute,
  };
}
