import { create } from 'zustand';

interface ModalState {
  /** The ids of the open sheets and dialogs, the topmost last. */
  modalIds: string[];
}

export const useModalStore = create<ModalState>(() => ({ modalIds: [] }));

/** Returns the function that unregisters the modal. */
export function registerModal(modalId: string): () => void {
  useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () =>
    useModalStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter(id => id !== modalId) }));
}
