import { create } from 'zustand';

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** The height at the bottom of the focused screen that the snackbar must not cover. */
  bottomOffset: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ message: null, bottomOffset: 0 }));

/** Replaces the current message. */
export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
