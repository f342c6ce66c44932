import type { Unsubscribe } from '../../utils/eventEmitter';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

interface PurchaseOptions {
  /** Called when the store's own sheet takes over. Time spent there is not a slow store. */
  onStoreSheetPresented?: () => void;
}

/** The one-time unlock. Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  /** Resolves to the store's localized price. */
  getPrice(): Promise<string>;
  buy(options?: PurchaseOptions): Promise<PurchaseOutcome>;
  /** Synchronizes with the store, which can prompt; resolves to whether the unlock is owned. */
  restore(): Promise<boolean>;
  /** Reads the store's record without a prompt. Rejects unless the answer is definite. */
  isUnlocked(): Promise<boolean>;
  /** Reports changes made outside a call: an approved pending purchase or a refund. */
  addChangeListener(listener: (unlocked: boolean) => void): Unsubscribe;
}
