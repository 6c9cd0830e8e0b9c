import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWritingRoute } from '../../hooks/queries/useRouteWrite';
import { useModalStore } from '../../stores/modalStore';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Snackbar } from './Snackbar';
import { WriteIndicator } from './WriteIndicator';

interface AppLayersProps {
  children: ReactNode;
}

/** Stacks, from the bottom: the screens, sheets and dialogs, the snackbar, the input blockers. */
export function AppLayers({ children }: AppLayersProps): ReactElement {
  const hasModal = useModalStore(state => state.modalIds.length > 0);
  const isWriting = useIsWritingRoute();
  return (
    <>
      <PortalProvider>
        <View aria-hidden={hasModal} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
      <Snackbar />
      <DoubleTapGuard />
      {isWriting && <WriteIndicator />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
