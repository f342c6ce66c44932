import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { createApp } from '../src/core/createApp';
import { ServicesContext } from '../src/hooks/useServices';
import type { Stores } from '../src/stores/createStores';
import type { StartupStore } from '../src/stores/startupStore';
import { createDevControls } from './controls/createDevControls';
import type { FaultStore } from './controls/faults';
import { applyPendingReset } from './controls/resetApp';
import type { DevPlatform } from './DevPlatform';
import { DevMenu } from './menu/DevMenu';
import { claimFirstLaunch, importSamples } from './samples/importSamples';
import { waitForState } from './waitForState';

/** Each platform's modules throw when the other platform loads them. */
async function loadPlatform(): Promise<DevPlatform> {
  if (Platform.OS === 'web') {
    const { createBrowserPlatform } = await import('./browser/createBrowserPlatform');
    return createBrowserPlatform();
  }
  const { createPhonePlatform } = await import('./phone/createPhonePlatform');
  return createPhonePlatform();
}

async function seedLibrary(startupStore: StartupStore, faults: FaultStore): Promise<void> {
  const { databaseOpen, databaseWrite, copy } = faults.getState();
  if (databaseOpen !== 'none') return;
  const { phase } = await waitForState(startupStore, (state) => state.phase.status !== 'loading');
  if (phase.status !== 'ready') return;

  // These faults are meant for what a test does after the import.
  faults.setState({ databaseWrite: 'none', copy: 'none' });
  await importSamples(phase.stores);
  faults.setState({ databaseWrite, copy });
}

export async function createDevApp(): Promise<ComponentType> {
  const platform = await loadPlatform();
  await applyPendingReset(platform);
  const { services, controls } = await createDevControls(platform);
  const { RootComponent, startupStore } = createApp(services);

  globalThis.sayback = {
    startupStore,
    services,
    controls,
    get stores(): Stores {
      const { phase } = startupStore.getState();
      if (phase.status !== 'ready') throw new Error(`The startup status is "${phase.status}".`);
      return phase.stores;
    },
    get externalDrive() {
      if (!platform.externalDrive) throw new Error('externalDrive exists only in a browser.');
      return platform.externalDrive;
    },
  };

  // The screens mount after the import, so that its sheet never appears.
  const isFirstLaunch = await claimFirstLaunch(services.keyValueStore);
  if (isFirstLaunch && platform.launchOptions.shouldSeed)
    await seedLibrary(startupStore, controls.faults);

  return function DevRoot() {
    return (
      <ServicesContext value={services}>
        <RootComponent />
        {platform.launchOptions.isMenuVisible && (
          <DevMenu controls={controls} externalDrive={platform.externalDrive} />
        )}
      </ServicesContext>
    );
  };
}
