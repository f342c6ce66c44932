import type { Page } from '@playwright/test';

import type { FakeBillingOutcome } from '../../dev/FakeBilling';
import type { PaywallReason } from '../../src/stores/billing/paywallStore';
import { advanceClock, DAY_MS } from '../support/controls';

export function setBillingOutcome(page: Page, outcome: FakeBillingOutcome) {
  return page.evaluate((value) => void (sayback.controls.billing.outcome = value), outcome);
}

export function endTrial(page: Page) {
  return advanceClock(page, 8 * DAY_MS);
}

export function getPaywall(page: Page) {
  return page.getByRole('dialog').filter({ hasText: 'Keep saying it back' });
}

/** Ends the trial and requests full access, as a gated action does. */
export async function openPaywall(page: Page, reason: PaywallReason = 'editing') {
  await endTrial(page);
  await page.evaluate(
    (value) => void sayback.stores.paywall.getState().requestFullAccess(value),
    reason,
  );
  await getPaywall(page).waitFor();
  return getPaywall(page);
}
