import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLayers } from './src/components/app/AppLayers';
import { RenderErrorFallback } from './src/components/app/RenderErrorFallback';
import { StartupGate } from './src/components/app/StartupGate';
import { AdaptersContext } from './src/context/AdaptersContext';
import { createQueryClient } from './src/hooks/queries/queryClient';
import { createI18n } from './src/i18n/createI18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformAdapters } from './src/platform/PlatformAdapters';
import { SystemThemeProvider } from './src/theme/SystemThemeProvider';

interface AppProps {
  adapters: PlatformAdapters;
}

export function App({ adapters }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [i18n] = useState(() => createI18n(adapters.localization.getPreferences().languageTags));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <SystemThemeProvider>
                <ErrorBoundary FallbackComponent={RenderErrorFallback}>
                  <StartupGate>
                    <AppLayers>
                      <RootNavigator />
                    </AppLayers>
                  </StartupGate>
                </ErrorBoundary>
              </SystemThemeProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
