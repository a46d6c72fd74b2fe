import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export const SAVE_FAILURE_MESSAGE = "Couldn't save. Check your device's storage and try again.";

export function showSaveFailure(): void {
  showToast(SAVE_FAILURE_MESSAGE);
}
