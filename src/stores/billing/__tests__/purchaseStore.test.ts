import { SLOW_RESPONSE_MS } from '../../../../dev/FakeBilling';
import { createAppFixture } from '../../../test-utils/createAppFixture';
import { STORE_TIMEOUT_MS } from '../purchaseStore';

async function createPurchaseFixture(outcome) {
  const { services, stores } = await createAppFixture();
  services.billing.outcome = outcome;
  return {
    ...services,
    getPurchase: stores.purchase.getState,
    getToastMessage: () => stores.toast.getState().lastToast?.message,
    isUnlocked: () => stores.entitlement.getState().entitlement.unlocked,
  };
}

describe('buying', () => {
  test('a successful purchase unlocks', async () => {
    const { getPurchase, isUnlocked } = await createPurchaseFixture('success');

    await getPurchase().buyUnlock();

    expect(isUnlocked()).toBe(true);
  });

  test('cancelling shows no error', async () => {
    const { getPurchase, getToastMessage, isUnlocked } = await createPurchaseFixture('cancel');

    await getPurchase().buyUnlock();

    expect([isUnlocked(), getToastMessage()]).toEqual([false, undefined]);
  });

  test('an unreachable store shows a toast', async () => {
    const { getPurchase, getToastMessage } = await createPurchaseFixture('offline');

    await getPurchase().buyUnlock();

    expect(getToastMessage()).toMatch('Could not reach the store');
  });

  test('a pending purchase is reported and does not unlock', async () => {
    const { getPurchase, isUnlocked } = await createPurchaseFixture('pending');

    await getPurchase().buyUnlock();

    expect([getPurchase().notice, isUnlocked()]).toEqual(['pending', false]);
  });

  test('a pending purchase unlocks when it is approved', async () => {
    const { billing, getPurchase, isUnlocked } = await createPurchaseFixture('pending');
    await getPurchase().buyUnlock();

    await billing.approvePendingPurchase();

    expect(isUnlocked()).toBe(true);
  });

  test('approval clears the pending notice', async () => {
    const { billing, getPurchase } = await createPurchaseFixture('pending');
    await getPurchase().buyUnlock();

    await billing.approvePendingPurchase();

    expect(getPurchase().notice).toBeNull();
  });

  test('a double tap on Buy starts one purchase', async () => {
    const { billing, getPurchase } = await createPurchaseFixture('success');
    const buySpy = jest.spyOn(billing, 'buy');

    await Promise.all([getPurchase().buyUnlock(), getPurchase().buyUnlock()]);

    expect(buySpy).toHaveBeenCalledTimes(1);
  });
});

describe('a slow store', () => {
  test('the spinner stays until the timeout', async () => {
    const { clock, getPurchase } = await createPurchaseFixture('slow');

    void getPurchase().buyUnlock();
    await clock.advanceTime(STORE_TIMEOUT_MS - 1);

    expect(getPurchase().operation).toBe('buying');
  });

  test.each(['buyUnlock', 'restorePurchase'])('%s times out after 30 s', async (actionName) => {
    const { clock, getPurchase, getToastMessage } = await createPurchaseFixture('slow');

    void getPurchase()[actionName]();
    await clock.advanceTime(30_000);

    expect([getPurchase().operation, getToastMessage()]).toEqual([
      null,
      'Store is slow, try again',
    ]);
  });

  test('a purchase that completes after the timeout still unlocks', async () => {
    const { clock, getPurchase, isUnlocked } = await createPurchaseFixture('slow');

    void getPurchase().buyUnlock();
    await clock.advanceTime(SLOW_RESPONSE_MS);

    expect(isUnlocked()).toBe(true);
  });

  test("time in the store's own sheet does not count toward the timeout", async () => {
    const { billing, clock, getPurchase } = await createPurchaseFixture('success');
    billing.buy = (options) => new Promise(() => options.onStoreSheetPresented());

    void getPurchase().buyUnlock();
    await clock.advanceTime(10 * STORE_TIMEOUT_MS);

    expect(getPurchase().operation).toBe('buying');
  });

  test('the price becomes unavailable at the timeout', async () => {
    const { clock, getPurchase } = await createPurchaseFixture('slow');

    void getPurchase().loadPrice();
    await clock.advanceTime(STORE_TIMEOUT_MS);

    expect(getPurchase().price).toEqual({ status: 'unavailable' });
  });
});

describe('restoring', () => {
  test('an earlier purchase unlocks', async () => {
    const { billing, getPurchase, isUnlocked } = await createPurchaseFixture('success');
    await billing.buy();

    await getPurchase().restorePurchase();

    expect(isUnlocked()).toBe(true);
  });

  test('without a purchase there is nothing to restore', async () => {
    const { getPurchase } = await createPurchaseFixture('success');

    await getPurchase().restorePurchase();

    expect(getPurchase().notice).toBe('nothingToRestore');
  });

  test('an unreachable store keeps the last known unlock', async () => {
    const { billing, getPurchase, isUnlocked } = await createPurchaseFixture('success');
    await getPurchase().buyUnlock();
    billing.outcome = 'offline';

    await getPurchase().restorePurchase();

    expect(isUnlocked()).toBe(true);
  });
});

test('launching does not ask the store for the price', async () => {
  const { services } = await createAppFixture();
  const priceSpy = jest.spyOn(services.billing, 'getPrice');

  await createAppFixture(services);

  expect(priceSpy).not.toHaveBeenCalled();
});
