import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showSnackbar } from '../stores/snackbarStore';

/** Returns the function that opens a URL in the browser, or reports that no app can open it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return url => {
    Linking.openURL(url).catch(() =>
      showSnackbar({ text: t('settings.openUrlFailed', { url }), isError: true }),
    );
  };
}
