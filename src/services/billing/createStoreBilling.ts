import { StoreBilling } from '../../../modules/store-billing';
import type { Billing } from './Billing';

/** The non-consumable product in App Store Connect and in the Play Console. */
const UNLOCK_PRODUCT_ID = 'app.sayback.unlock';

async function isUnlocked(): Promise<boolean> {
  const ownership = await StoreBilling.getOwnership(UNLOCK_PRODUCT_ID);
  if (ownership === 'noRecord') {
    throw new Error(`The device has no store record for productId ${UNLOCK_PRODUCT_ID}.`);
  }
  return ownership === 'owned';
}

export function createStoreBilling(): Billing {
  return {
    getPrice: () => StoreBilling.getPrice(UNLOCK_PRODUCT_ID),
    async buy(options) {
      const subscription = StoreBilling.addListener('onStoreSheetPresented', () =>
        options?.onStoreSheetPresented?.(),
      );
      try {
        return await StoreBilling.purchaseProduct(UNLOCK_PRODUCT_ID);
      } finally {
        subscription.remove();
      }
    },
    async restore() {
      await StoreBilling.syncPurchases();
      // After a synchronization, a missing record is a definite answer.
      return (await StoreBilling.getOwnership(UNLOCK_PRODUCT_ID)) === 'owned';
    },
    isUnlocked,
    addChangeListener(listener) {
      const subscription = StoreBilling.addListener('onPurchasesChanged', () => {
        // Without a definite answer, the last known entitlement stands.
        isUnlocked().then(listener, () => undefined);
      });
      return () => subscription.remove();
    },
  };
}
