import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSnackbarStore } from '../stores/snackbarStore';

/** Keeps the snackbar above the lowest bottomOffset points while the screen has focus. */
export function useSnackbarOffset(bottomOffset: number): void {
  useFocusEffect(
    useCallback(() => {
      useSnackbarStore.setState({ bottomOffset });
      return () => useSnackbarStore.setState({ bottomOffset: 0 });
    }, [bottomOffset]),
  );
}
