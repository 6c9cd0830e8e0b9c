import { create } from 'zustand';

interface UnsavedEditState {
  /** True while a screen holds changes that leaving it would lose. Incoming files wait for it. */
  hasUnsavedEdit: boolean;
}

export const useUnsavedEditStore = create<UnsavedEditState>(() => ({ hasUnsavedEdit: false }));
