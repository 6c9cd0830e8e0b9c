import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsProvider } from '../../context/SettingsContext';
import { useStartupQuery } from '../../hooks/queries/useStartupQuery';
import { AppBar } from '../common/AppBar';
import { Screen } from '../common/Screen';
import { StateMessage } from '../common/StateMessage';

interface StartupGateProps {
  children: ReactNode;
}

/** Renders its children once storage is open and the settings are loaded. */
export function StartupGate({ children }: StartupGateProps): ReactElement {
  const { t } = useTranslation();
  const { data: settings, isError, refetch } = useStartupQuery();
  if (settings) {
    return <SettingsProvider settings={settings}>{children}</SettingsProvider>;
  }
  return (
    <Screen>
      <AppBar />
      {isError && (
        <StateMessage
          icon="mdi:database-alert-outline"
          tone="error"
          title={t('common.storageErrorTitle')}
          message={t('common.storageErrorMessage')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Screen>
  );
}
