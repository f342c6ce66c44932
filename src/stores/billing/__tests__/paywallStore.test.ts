import { createAppFixture, TRIAL_DURATION_MS } from '../../../test-utils/createAppFixture';
import { SUCCESS_DISPLAY_MS } from '../paywallStore';

async function createExpiredFixture() {
  const { services, stores } = await createAppFixture();
  services.clock.shiftWallTime(TRIAL_DURATION_MS);
  return { ...services, getPaywall: stores.paywall.getState, ...stores.purchase.getState() };
}

test('during the trial a gated action runs without the Paywall', async () => {
  const { stores } = await createAppFixture();

  const hasAccess = await stores.paywall.getState().requestFullAccess('editing');

  expect([hasAccess, stores.paywall.getState().reason]).toEqual([true, null]);
});

test('after the trial a gated action opens the Paywall', async () => {
  const { getPaywall } = await createExpiredFixture();

  void getPaywall().requestFullAccess('editing');

  expect(getPaywall().reason).toBe('editing');
});

test('dismissing the Paywall refuses the gated action', async () => {
  const { getPaywall } = await createExpiredFixture();
  const request = getPaywall().requestFullAccess('editing');

  getPaywall().closePaywall();

  expect(await request).toBe(false);
});

test('after a purchase the gated action continues', async () => {
  const { clock, getPaywall, buyUnlock } = await createExpiredFixture();
  const request = getPaywall().requestFullAccess('editing');

  await buyUnlock();
  await clock.advanceTime(SUCCESS_DISPLAY_MS);

  expect(await request).toBe(true);
});

test('of two gated actions only the later one continues', async () => {
  const { clock, getPaywall, buyUnlock } = await createExpiredFixture();
  const requests = ['editing', 'playbackLimit'].map(getPaywall().requestFullAccess);

  await buyUnlock();
  await clock.advanceTime(SUCCESS_DISPLAY_MS);

  expect(await Promise.all(requests)).toEqual([false, true]);
});

test('the Paywall stays open when the store is unreachable', async () => {
  const { billing, getPaywall, buyUnlock } = await createExpiredFixture();
  void getPaywall().requestFullAccess('editing');
  billing.outcome = 'offline';

  await buyUnlock();

  expect(getPaywall().reason).toBe('editing');
});
