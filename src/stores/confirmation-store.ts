import { create } from 'zustand';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ pending: null }));

/** Shows the confirmation dialog, and resolves with the answer after the dialog has closed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().pending?.resolve(false);
  return new Promise((resolve) => useConfirmationStore.setState({ pending: { ...confirmation, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}
