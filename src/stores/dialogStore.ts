import { createStore, type StoreApi } from 'zustand/vanilla';

interface DialogRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** `notice` has no Cancel button. */
  kind: 'question' | 'destructive' | 'notice';
}

interface DialogState {
  request: DialogRequest | null;
  /** Resolves to whether the user confirmed. A new request cancels the open one. */
  requestConfirmation(request: DialogRequest): Promise<boolean>;
  closeDialog(isConfirmed: boolean): void;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let resolveRequest: ((isConfirmed: boolean) => void) | undefined;

  return createStore<DialogState>((set) => ({
    request: null,
    requestConfirmation(request) {
      resolveRequest?.(false);
      set({ request });
      return new Promise((resolve) => {
        resolveRequest = resolve;
      });
    },
    closeDialog(isConfirmed) {
      set({ request: null });
      resolveRequest?.(isConfirmed);
    },
  }));
}
