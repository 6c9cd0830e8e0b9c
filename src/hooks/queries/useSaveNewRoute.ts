import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { showSnackbar } from '../../stores/snackbarStore';
import type { Route } from '../../types/route';
import { useOpenRoute } from '../useOpenRoute';
import { useRouteWrite } from './useRouteWrite';

type SaveNewRoute = (
  createRoute: () => Promise<Route>,
  confirmationText: string,
) => Promise<boolean>;

/**
 * Returns the function that stores a new route, confirms it in a snackbar with Open, and resolves
 * with whether the route was saved.
 */
export function useSaveNewRoute(): SaveNewRoute {
  const { haptics } = useAdapters();
  const runWrite = useRouteWrite();
  const openRoute = useOpenRoute();
  const { t } = useTranslation();
  return (createRoute, confirmationText) =>
    runWrite(async () => {
      const route = await createRoute();
      haptics.playEffect('success');
      showSnackbar({
        text: confirmationText,
        action: { label: t('common.open'), onPress: () => openRoute(route) },
      });
    });
}
