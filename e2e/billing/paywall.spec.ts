import { advanceClock } from '../support/controls';
import { expect, test } from '../support/fixture';
import { openPaywall, setBillingOutcome } from './billingControls';

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

test('an unreachable store shows a toast and keeps the Paywall open', async ({ page }) => {
  const paywall = await openPaywall(page);
  await setBillingOutcome(page, 'offline');

  await paywall.getByRole('button', { name: 'Buy' }).tap();

  await expect(page.getByText('Could not reach the store')).toBeVisible();
  await expect(paywall).toBeVisible();
});

test('a slow store times out after 30 s', async ({ page }) => {
  const paywall = await openPaywall(page);
  await setBillingOutcome(page, 'slow');

  await paywall.getByRole('button', { name: 'Buy' }).tap();
  await advanceClock(page, 30_000);

  await expect(page.getByText('Store is slow, try again')).toBeVisible();
});

test('the Paywall closes when a pending purchase is approved', async ({ page }) => {
  const paywall = await openPaywall(page);
  await setBillingOutcome(page, 'pending');
  await paywall.getByRole('button', { name: 'Buy' }).tap();
  await expect(paywall.getByText('Waiting for approval')).toBeVisible();

  await page.evaluate(() => sayback.controls.billing.approvePendingPurchase());

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the Paywall fits a 360 x 640 screen without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  const paywall = await openPaywall(page);

  await expect(paywall).toBeInViewport({ ratio: 0.99 });
});
