import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '../../services/clock/Clock';
import type { Services } from '../../services/Services';
import type { ToastStore } from '../toastStore';
import type { EntitlementStore } from './entitlementStore';

export const STORE_TIMEOUT_MS = 30_000;

type Price = { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; text: string };
type StoreOperation = 'buying' | 'restoring';

interface PurchaseState {
  price: Price;
  operation: StoreOperation | null;
  notice: 'pending' | 'nothingToRestore' | null;
  loadPrice(): Promise<void>;
  buyUnlock(): Promise<void>;
  restorePurchase(): Promise<void>;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(
  { billing, clock }: Services,
  entitlement: EntitlementStore,
  toast: ToastStore,
): PurchaseStore {
  const { showToast } = toast.getState();
  const { recordStoreAnswer } = entitlement.getState();

  return createStore<PurchaseState>((set, get) => {
    /** After the timeout the buttons work again, but a late success of `request` still applies. */
    async function runOperation(
      operation: StoreOperation,
      request: (cancelTimeout: CancelTimer) => Promise<void>,
    ): Promise<void> {
      if (get().operation !== null) return;
      set({ operation, notice: null });

      let hasTimedOut = false;
      const cancelTimeout = clock.startTimer(STORE_TIMEOUT_MS, () => {
        hasTimedOut = true;
        set({ operation: null });
        showToast({ kind: 'error', message: t('billing.storeSlow') });
      });
      try {
        await request(cancelTimeout);
      } catch {
        if (!hasTimedOut) showToast({ kind: 'error', message: t('billing.storeUnreachable') });
      }
      cancelTimeout();
      if (!hasTimedOut) set({ operation: null });
    }

    entitlement.subscribe((state) => {
      if (state.entitlement.unlocked) set({ notice: null });
    });

    return {
      price: { status: 'loading' },
      operation: null,
      notice: null,

      async loadPrice() {
        if (get().price.status === 'ready') return;
        set({ price: { status: 'loading' } });
        const markUnavailable = (): void => {
          if (get().price.status === 'loading') set({ price: { status: 'unavailable' } });
        };
        const cancelTimeout = clock.startTimer(STORE_TIMEOUT_MS, markUnavailable);
        await billing
          .getPrice()
          .then((text) => set({ price: { status: 'ready', text } }), markUnavailable);
        cancelTimeout();
      },

      buyUnlock: () =>
        runOperation('buying', async (cancelTimeout) => {
          const outcome = await billing.buy({ onStoreSheetPresented: cancelTimeout });
          if (outcome === 'purchased') recordStoreAnswer(true);
          if (outcome === 'pending') set({ notice: 'pending' });
        }),

      restorePurchase: () =>
        runOperation('restoring', async () => {
          const entitlementAtRequest = entitlement.getState().entitlement;
          const unlocked = await billing.restore();
          const current = entitlement.getState().entitlement;
          // A purchase that completed during a slow request is newer than a negative answer.
          if (current.unlocked && !entitlementAtRequest.unlocked) return;
          recordStoreAnswer(unlocked);
          if (!unlocked) set({ notice: 'nothingToRestore' });
        }),
    };
  });
}
