import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../common/AppBar';
import { Screen } from '../common/Screen';
import { StateMessage } from '../common/StateMessage';

export function RenderErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar />
      <StateMessage
        icon="warning-outline"
        tone="error"
        title={t('common.renderErrorTitle')}
        message={t('common.renderErrorMessage')}
        action={{ label: t('common.backToLibrary'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
