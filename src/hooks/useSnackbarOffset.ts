import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSnackbarStore } from '../stores/snackbarStore';

/**
 * Keeps the snackbar above the lowest bottomOffset points, and inside sidePanelWidth, while the
 * screen has focus.
 */
export function useSnackbarOffset(
  bottomOffset: number,
  sidePanelWidth: number | null = null,
): void {
  useFocusEffect(
    useCallback(() => {
      useSnackbarStore.setState({ bottomOffset, sidePanelWidth });
      return () => useSnackbarStore.setState({ bottomOffset: 0, sidePanelWidth: null });
    }, [bottomOffset, sidePanelWidth]),
  );
}
