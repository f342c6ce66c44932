import type { Page } from '@playwright/test';

import type { FakeBillingOutcome } from '../../dev/FakeBilling';
import { openPaywall, setBillingOutcome } from '../billing/billingControls';
import { advanceClock } from '../support/controls';
import type { ScreenState } from '../support/screenState';

async function pressPaywallButton(page: Page, name: string, outcome: FakeBillingOutcome) {
  const paywall = await openPaywall(page);
  await paywall.getByText('$9.99').waitFor();
  await setBillingOutcome(page, outcome);
  await paywall.getByRole('button', { name }).tap();
}

const REACH_STATE_BY_NAME = {
  ready: (page) => openPaywall(page),
  async 'loading-price'(page) {
    await setBillingOutcome(page, 'slow');
    await openPaywall(page, 'playbackLimit');
  },
  buying: (page) => pressPaywallButton(page, 'Buy', 'slow'),
  restoring: (page) => pressPaywallButton(page, 'Restore', 'slow'),
  pending: (page) => pressPaywallButton(page, 'Buy', 'pending'),
  'nothing-to-restore': (page) => pressPaywallButton(page, 'Restore', 'success'),
  offline: (page) => pressPaywallButton(page, 'Buy', 'offline'),
  async slow(page) {
    await pressPaywallButton(page, 'Buy', 'slow');
    await advanceClock(page, 30_000);
  },
  async success(page) {
    await pressPaywallButton(page, 'Buy', 'success');
    // The sheet closes by itself sooner than the captures finish, so it is opened again.
    await page.waitForFunction(() => sayback.stores.paywall.getState().reason === null);
    await page.evaluate(() => sayback.stores.paywall.setState({ reason: 'editing' }));
  },
};

export const paywallStates: ScreenState[] = Object.entries(REACH_STATE_BY_NAME).map(
  ([name, reachState]) => ({
    name: `paywall-${name}`,
    appOptions: { seed: 'none' },
    isMainScreen: name === 'ready',
    reachState,
  }),
);
