import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../stores/snackbarStore';
import { ROUTES_QUERY_KEY } from './useRoutesQuery';

const mutationKey = ['routeWrite'];

type Write = () => Promise<void>;

/**
 * Returns the function that runs a write to stored routes and resolves with whether it succeeded.
 * It reports a failure, refreshes the Library, and ignores a call made during another write, so
 * a double tap writes once.
 */
export function useRouteWrite(): (write: Write) => Promise<boolean> {
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { mutateAsync } = useMutation({ mutationKey, mutationFn: (write: Write) => write() });

  return async write => {
    if (queryClient.isMutating({ mutationKey }) > 0) {
      return false;
    }
    try {
      await mutateAsync(write);
    } catch {
      showSnackbar({ text: t('common.writeFailed'), isError: true });
      return false;
    }
    queryClient.invalidateQueries({ queryKey: ROUTES_QUERY_KEY });
    return true;
  };
}

export function useIsWritingRoute(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
