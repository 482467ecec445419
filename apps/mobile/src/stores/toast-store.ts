import { getUserMessage } from '@subweld/core/errors'
import { createStore } from 'zustand/vanilla'

interface ToastState {
  toast: { tone: 'success' | 'danger'; message: string } | null
  showSuccess(message: string): void
  /** Shows the error's own message if it was written for users, else `fallbackMessage`. */
  showError(error: unknown, fallbackMessage: string): void
  dismissToast(): void
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showSuccess: (message) => set({ toast: { tone: 'success', message } }),
    showError: (error, fallbackMessage) =>
      set({ toast: { tone: 'danger', message: getUserMessage(error, fallbackMessage) } }),
    dismissToast: () => set({ toast: null }),
  }))
}
