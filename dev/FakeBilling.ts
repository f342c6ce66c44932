import type { Billing, PurchaseOutcome } from '../src/services/billing/Billing';
import type { Clock } from '../src/services/clock/Clock';
import type { KeyValueStore } from '../src/services/keyValueStore/KeyValueStore';
import { createEventEmitter } from '../src/utils/eventEmitter';

export const FAKE_BILLING_OUTCOMES = ['success', 'cancel', 'offline', 'slow', 'pending'] as const;
export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number];

/** The purchase on the store account. A simulated reinstall keeps this key. */
export const FAKE_PURCHASE_KEY = 'fakeBilling.purchased';
/** The store's record on this device. A simulated reinstall removes it. */
const UNLOCKED_KEY = 'fakeBilling.unlocked';

export const SLOW_RESPONSE_MS = 35_000;
const PRICE = '$9.99';

/** A store whose next answers follow `outcome`. */
export class FakeBilling implements Billing {
  outcome: FakeBillingOutcome = 'success';
  private readonly changes = createEventEmitter<boolean>();
  readonly addChangeListener = this.changes.addListener;

  constructor(
    private readonly clock: Clock,
    private readonly storage: KeyValueStore,
  ) {}

  async getPrice(): Promise<string> {
    await this.simulateRequest();
    return PRICE;
  }

  async buy(): Promise<PurchaseOutcome> {
    const { outcome } = this;
    await this.simulateRequest();
    if (outcome === 'cancel') return 'cancelled';
    if (outcome === 'pending') return 'pending';
    await this.writeOwnership(true);
    return 'purchased';
  }

  async restore(): Promise<boolean> {
    await this.simulateRequest();
    const isPurchased = (await this.storage.getItem(FAKE_PURCHASE_KEY)) === 'true';
    await this.writeOwnership(isPurchased);
    return isPurchased;
  }

  async isUnlocked(): Promise<boolean> {
    await this.simulateRequest();
    return (await this.storage.getItem(UNLOCKED_KEY)) === 'true';
  }

  async approvePendingPurchase(): Promise<void> {
    await this.writeOwnership(true);
    this.changes.emitEvent(true);
  }

  async refundPurchase(): Promise<void> {
    await this.writeOwnership(false);
    this.changes.emitEvent(false);
  }

  private async writeOwnership(isOwned: boolean): Promise<void> {
    await this.storage.setItem(FAKE_PURCHASE_KEY, String(isOwned));
    await this.storage.setItem(UNLOCKED_KEY, String(isOwned));
  }

  private async simulateRequest(): Promise<void> {
    if (this.outcome === 'offline') throw new Error('FakeBilling outcome is "offline"');
    if (this.outcome === 'slow') {
      await new Promise<void>((resolve) => this.clock.startTimer(SLOW_RESPONSE_MS, resolve));
    }
  }
}
