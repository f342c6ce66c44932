import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  kind: 'info' | 'success' | 'error';
  message: string;
}

interface ToastState {
  lastToast: ToastMessage | null;
  showToast(toast: ToastMessage): void;
  /** The rejection handler for a write that the user requested. */
  reportSaveFailure(error: unknown): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    lastToast: null,
    showToast: (toast) => set({ lastToast: { ...toast } }),
    reportSaveFailure(error) {
      console.warn('Write failed', error);
      set({ lastToast: { kind: 'error', message: t('common.saveFailed') } });
    },
  }));
}
