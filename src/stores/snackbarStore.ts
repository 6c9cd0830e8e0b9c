import { create } from 'zustand';
import { useModalStore } from './modalStore';

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** The sheets and dialogs that were open when the message appeared. */
  earlierModalIds: string[];
  /** The height at the bottom of the focused screen that the snackbar must not cover. */
  bottomOffset: number;
  /** The width of the side panel that the snackbar stays inside; null without one. */
  sidePanelWidth: number | null;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  message: null,
  earlierModalIds: [],
  bottomOffset: 0,
  sidePanelWidth: null,
}));

/** Replaces the current message. */
export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message, earlierModalIds: useModalStore.getState().modalIds });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
