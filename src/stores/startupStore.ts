import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerDatabaseError } from '../database/prepareDatabase';
import type { Settings } from '../domain/settings/settings';
import type { Services } from '../services/Services';
import type { BaseStores } from './createBaseStores';
import { createStores, type Stores } from './createStores';

export type StartupFailure = 'newerDatabase' | 'unreadableDatabase';

type StartupPhase =
  | { status: 'loading' }
  | { status: 'ready'; stores: Stores }
  | { status: 'failed'; failure: StartupFailure };

/** `appearance` and `language` follow the settings from the moment that those are loaded. */
interface StartupState extends Pick<Settings, 'appearance' | 'language'> {
  phase: StartupPhase;
  startApp(): Promise<void>;
}

export type StartupStore = StoreApi<StartupState>;

export function createStartupStore(services: Services): StartupStore {
  return createStore<StartupState>((set) => {
    function followSettings({ settings: settingsStore }: BaseStores): void {
      const copySettings = (): void => {
        const { appearance, language } = settingsStore.getState().settings;
        set({ appearance, language });
      };
      settingsStore.subscribe(copySettings);
      copySettings();
    }

    return {
      phase: { status: 'loading' },
      appearance: 'system',
      language: 'system',
      async startApp() {
        set({ phase: { status: 'loading' } });
        try {
          set({ phase: { status: 'ready', stores: await createStores(services, followSettings) } });
        } catch (error) {
          console.warn('Startup failed', error);
          const isNewer = error instanceof NewerDatabaseError;
          set({
            phase: { status: 'failed', failure: isNewer ? 'newerDatabase' : 'unreadableDatabase' },
          });
        }
      },
    };
  });
}
