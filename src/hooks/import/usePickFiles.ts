import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { enqueueFiles } from '../../stores/importQueueStore';
import { showSnackbar } from '../../stores/snackbarStore';

/** Returns the function that opens the system picker and queues the chosen files. */
export function usePickFiles(): () => Promise<void> {
  const { documentPicker } = useAdapters();
  const { t } = useTranslation();
  return async () => {
    try {
      enqueueFiles(await documentPicker.pickFiles());
    } catch {
      showSnackbar({ text: t('importing.pickerFailed'), isError: true });
    }
  };
}
