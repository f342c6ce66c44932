import type { Page } from '@playwright/test';

import type { Faults } from '../../dev/controls/faults';
import type { DevApi } from '../../dev/DevApi';

export interface AppOptions {
  /** `samples` (the default) imports the sample course; `none` is a fresh install. */
  seed?: 'samples' | 'none';
  /** Faults that apply from the launch, and again after `reloadApp`. */
  faults?: Partial<Faults>;
  showDevMenu?: boolean;
}

async function waitForStartup(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const api: DevApi | undefined = globalThis.sayback;
    if (!api || !document.querySelector('#root > *')) return false;
    const faults = api.controls.faults.getState();
    const { phase } = api.startupStore.getState();
    if (phase.status === 'loading') return faults.databaseOpen === 'stalled';
    if (phase.status === 'failed' || faults.analysis === 'stalled') return true;
    return phase.stores.analysis.getState().runningItemId === null;
  });
}

/** Resolves when the app is on screen and no analysis runs, or when a fault prevents that. */
export async function launchApp(page: Page, options: AppOptions = {}): Promise<void> {
  const { seed = 'samples', faults = {}, showDevMenu = false } = options;
  // Metro pushes hot updates and reloads through these sockets. The handler connects them to nothing.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  const menu = showDevMenu ? 'visible' : 'hidden';
  await page.goto(`/?${new URLSearchParams({ seed, menu, faults: JSON.stringify(faults) })}`);
  await waitForStartup(page);
}

/** Ends the process and launches the app again with its stored data. */
export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForStartup(page);
}

/** Runs `action`, which makes the app reload itself, and waits for the new launch. */
export async function waitForRelaunch(page: Page, action: () => Promise<unknown>): Promise<void> {
  await Promise.all([page.waitForEvent('load'), action()]);
  await waitForStartup(page);
}
