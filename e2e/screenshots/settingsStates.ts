import { endTrial, setBillingOutcome } from '../billing/billingControls';
import { openSettings } from '../settings/openSettings';
import { advanceClock, DAY_MS } from '../support/controls';
import type { ScreenState } from '../support/screenState';

export const settingsStates: ScreenState[] = [
  {
    name: 'settings-trial-active',
    appOptions: { seed: 'none' },
    isMainScreen: true,
    async reachState(page) {
      await advanceClock(page, 2 * DAY_MS);
      await openSettings(page);
      await page.getByText('Buy · $9.99').waitFor();
    },
  },
  {
    name: 'settings-trial-ended',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await endTrial(page);
      await openSettings(page);
    },
  },
  {
    name: 'settings-unlocked',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Buy' }).tap();
      await page.getByText('Sayback is unlocked').waitFor();
    },
  },
  {
    name: 'settings-price-unavailable',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await setBillingOutcome(page, 'offline');
      await openSettings(page);
      await page.getByText('The price is unavailable').waitFor();
    },
  },
  {
    name: 'settings-full-height',
    viewport: { width: 360, height: 1300 },
    isMainScreen: true,
    reachState: openSettings,
  },
  {
    name: 'settings-mode-sheet',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await openSettings(page);
      await page.getByRole('button', { name: /^Mode/ }).tap();
      await page.getByRole('radio', { name: 'Loop' }).waitFor();
    },
  },
];
