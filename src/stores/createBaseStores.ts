import type { Connection } from '../database/connection';
import type { Services } from '../services/Services';
import { createEntitlementStore, type EntitlementStore } from './billing/entitlementStore';
import { createPaywallStore, type PaywallStore } from './billing/paywallStore';
import { createPurchaseStore, type PurchaseStore } from './billing/purchaseStore';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStorageUsageStore, type StorageUsageStore } from './storageUsageStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface BaseStores {
  toast: ToastStore;
  dialog: DialogStore;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  paywall: PaywallStore;
  purchase: PurchaseStore;
  storageUsage: StorageUsageStore;
}

/** What every feature's store factory can depend on. */
export interface BaseDependencies extends BaseStores {
  services: Services;
  connection: Connection;
}

export async function createBaseStores(
  services: Services,
  connection: Connection,
): Promise<BaseStores> {
  const toast = createToastStore();
  const settings = await createSettingsStore(services.keyValueStore, toast);
  const entitlement = await createEntitlementStore(services, connection);
  return {
    toast,
    dialog: createDialogStore(),
    settings,
    entitlement,
    paywall: createPaywallStore(services.clock, entitlement),
    purchase: createPurchaseStore(services, entitlement, toast),
    storageUsage: createStorageUsageStore(services.fileStorage),
  };
}
