import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Reports the outcome of a small task. A new toast replaces the current one. */
export function showToast(message) {
  useToastStore.setState({ toast: { message } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
