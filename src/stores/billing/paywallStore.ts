import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '../../services/clock/Clock';
import type { EntitlementStore } from './entitlementStore';

export const SUCCESS_DISPLAY_MS = 1800;

export type PaywallReason = 'editing' | 'playbackLimit';

interface PaywallState {
  /** Null while the Paywall is closed. */
  reason: PaywallReason | null;
  /**
   * Guards a gated action. Resolves to true at once during the trial or when unlocked. Otherwise
   * it opens the Paywall and resolves, when that closes, to whether the user unlocked. Only the
   * latest request continues.
   */
  requestFullAccess(reason: PaywallReason): Promise<boolean>;
  closePaywall(): void;
}

export type PaywallStore = StoreApi<PaywallState>;

export function createPaywallStore(clock: Clock, entitlement: EntitlementStore): PaywallStore {
  let resolveRequest: ((hasAccess: boolean) => void) | undefined;
  let cancelCloseTimer: CancelTimer | undefined;

  const store = createStore<PaywallState>((set) => ({
    reason: null,
    async requestFullAccess(reason) {
      if (entitlement.getState().hasFullAccess()) return true;
      resolveRequest?.(false);
      set({ reason });
      return new Promise((resolve) => {
        resolveRequest = resolve;
      });
    },
    closePaywall() {
      cancelCloseTimer?.();
      set({ reason: null });
      resolveRequest?.(entitlement.getState().hasFullAccess());
    },
  }));

  entitlement.subscribe((state, previousState) => {
    const hasJustUnlocked = state.entitlement.unlocked && !previousState.entitlement.unlocked;
    if (hasJustUnlocked && store.getState().reason !== null) {
      cancelCloseTimer = clock.startTimer(SUCCESS_DISPLAY_MS, store.getState().closePaywall);
    }
  });
  return store;
}
