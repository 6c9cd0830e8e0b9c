import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { saveSettings } from '../../services/settings';
import { showSnackbar } from '../../stores/snackbarStore';
import type { Settings } from '../../types/settings';
import { STARTUP_QUERY_KEY } from './useStartupQuery';

export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { mutate } = useMutation({
    mutationFn: (changes: Partial<Settings>) => saveSettings(adapters, changes),
    onSuccess: (_, changes) =>
      queryClient.setQueryData<Settings>(
        STARTUP_QUERY_KEY,
        current => current && { ...current, ...changes },
      ),
    onError: () => showSnackbar({ text: t('common.writeFailed'), isError: true }),
  });
  return mutate;
}
