import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { showSnackbar } from '../../stores/snackbarStore';
import { useAnnouncement } from '../useAnnouncement';

interface TileCacheClearing {
  /** Reports its outcome in the snackbar. */
  clearTileCache: () => void;
  isClearing: boolean;
}

export function useClearTileCache(): TileCacheClearing {
  const { tileCache, haptics } = useAdapters();
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => tileCache.clear(),
    onSuccess: () => {
      haptics.playEffect('deletion');
      showSnackbar({ text: t('settings.cache.cleared') });
    },
    onError: () => showSnackbar({ text: t('settings.cache.clearFailed'), isError: true }),
  });
  useAnnouncement(isPending ? t('settings.cache.clearing') : null);
  return { clearTileCache: mutate, isClearing: isPending };
}
