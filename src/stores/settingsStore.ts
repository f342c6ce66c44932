import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PracticeSettings } from '../domain/playback/practiceSettings';
import { parseSettings, type Settings } from '../domain/settings/settings';
import type { KeyValueStore } from '../services/keyValueStore/KeyValueStore';
import type { ToastStore } from './toastStore';

export const SETTINGS_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
  updatePracticeDefaults(changes: Partial<PracticeSettings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(
  keyValueStore: KeyValueStore,
  toast: ToastStore,
): Promise<SettingsStore> {
  const storedSettings = parseSettings(await keyValueStore.getItem(SETTINGS_KEY));

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      keyValueStore
        .setItem(SETTINGS_KEY, JSON.stringify(settings))
        .catch(toast.getState().reportSaveFailure);
    },
    updatePracticeDefaults(changes) {
      get().updateSettings({
        practiceDefaults: { ...get().settings.practiceDefaults, ...changes },
      });
    },
  }));
}
