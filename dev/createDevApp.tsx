import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { createApp } from '../src/core/createApp';
import { ServicesContext } from '../src/hooks/useServices';
import type { Stores } from '../src/stores/createStores';
import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { createDevControls } from './controls/createDevControls';
import { applyPendingReset } from './controls/resetApp';
import type { DevPlatform } from './DevPlatform';
import { DevMenu } from './menu/DevMenu';

async function loadPlatform(): Promise<DevPlatform> {
  if (Platform.OS === 'web') return createBrowserPlatform();
  // The native modules throw when a browser loads them.
  const { createPhonePlatform } = await import('./phone/createPhonePlatform');
  return createPhonePlatform();
}

export async function createDevApp(): Promise<ComponentType> {
  const platform = await loadPlatform();
  await applyPendingReset(platform);
  const { services, controls } = await createDevControls(platform);
  const { RootComponent, startupStore } = createApp(services);

  globalThis.sayback = {
    status: 'starting',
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

  startupStore.subscribe(({ phase }, { phase: previousPhase }) => {
    if (phase === previousPhase) return;
    sayback.status = phase.status === 'loading' ? 'starting' : phase.status;
  });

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
