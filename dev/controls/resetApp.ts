import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../../src/services/database/openSqliteDatabase';
import type { DevPlatform } from '../DevPlatform';
import { FAKE_PURCHASE_KEY } from '../FakeBilling';

const PENDING_RESET_KEY = 'dev.pendingReset';

/** `reinstall` keeps the purchase on the store account; `reset` keeps nothing. */
export type ResetKind = 'reset' | 'reinstall';

/** An open database cannot be deleted, so the next launch deletes the data. */
export async function resetApp(kind: ResetKind): Promise<void> {
  await AsyncStorage.setItem(PENDING_RESET_KEY, kind);
  await reloadAppAsync();
}

export async function applyPendingReset(platform: DevPlatform): Promise<void> {
  const kind = await AsyncStorage.getItem(PENDING_RESET_KEY);
  if (kind === null) return;

  await deleteDatabaseAsync(DATABASE_NAME);
  await platform.deleteAppFiles();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => kind === 'reset' || key !== FAKE_PURCHASE_KEY),
  );
}
