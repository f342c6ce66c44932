import { createAppFixture, TRIAL_DURATION_MS } from '../../../test-utils/createAppFixture';
import {
  createFakeServices,
  createMemoryKeyValueStore,
} from '../../../test-utils/createFakeServices';
import { flushPromises } from '../../../test-utils/FakeClock';
import { TRIAL_START_KEY } from '../entitlementStore';

test('the first launch starts a trial of 7 days', async () => {
  const { stores } = await createAppFixture();

  expect(stores.entitlement.getState().accessStatus).toEqual({
    kind: 'trial',
    remainingDayCount: 7,
  });
});

test('the trial is active 1 ms before its end', async () => {
  const { services, stores } = await createAppFixture();

  services.clock.shiftWallTime(TRIAL_DURATION_MS - 1);

  expect(stores.entitlement.getState().hasFullAccess()).toBe(true);
});

test('the trial is over at the instant of expiry', async () => {
  const { services, stores } = await createAppFixture();

  services.clock.shiftWallTime(TRIAL_DURATION_MS);

  expect(stores.entitlement.getState().hasFullAccess()).toBe(false);
});

test('losing the AsyncStorage marker does not restart the trial', async () => {
  const { services } = await createAppFixture();
  services.clock.shiftWallTime(TRIAL_DURATION_MS);

  const { stores } = await createAppFixture({
    ...services,
    keyValueStore: createMemoryKeyValueStore(),
  });

  expect(stores.entitlement.getState().hasFullAccess()).toBe(false);
});

test('an earlier AsyncStorage marker wins over the database', async () => {
  const { services } = await createAppFixture();
  await services.keyValueStore.setItem(TRIAL_START_KEY, '2020-01-01T00:00:00.000Z');

  const { stores } = await createAppFixture(services);

  expect(stores.entitlement.getState().entitlement.trialStartedAt).toBe('2020-01-01T00:00:00.000Z');
});

test('a corrupt AsyncStorage marker is replaced by the database value', async () => {
  const { services } = await createAppFixture();
  await services.keyValueStore.setItem(TRIAL_START_KEY, 'not a date');

  await createAppFixture(services);

  expect(await services.keyValueStore.getItem(TRIAL_START_KEY)).toBe('2027-01-01T12:00:00.000Z');
});

test('offline, the last known unlock applies at the next launch', async () => {
  const { services, stores: firstStores } = await createAppFixture();
  await firstStores.purchase.getState().buyUnlock();
  await flushPromises();
  services.billing.outcome = 'offline';

  const { stores } = await createAppFixture(services);

  expect(stores.entitlement.getState().accessStatus.kind).toBe('unlocked');
});

test('a refund clears the unlock', async () => {
  const { services, stores } = await createAppFixture();
  await stores.purchase.getState().buyUnlock();

  await services.billing.refundPurchase();

  expect(stores.entitlement.getState().entitlement.unlocked).toBe(false);
});

test('a verification that started before a purchase does not clear the unlock', async () => {
  const { services, stores } = await createAppFixture();
  let resolveVerification;
  services.billing.isUnlocked = () => new Promise((resolve) => (resolveVerification = resolve));
  services.appLifecycle.emitEvent('foreground');

  await stores.purchase.getState().buyUnlock();
  resolveVerification(false);
  await flushPromises();

  expect(stores.entitlement.getState().entitlement.unlocked).toBe(true);
});

test('of two overlapping verifications the later one applies', async () => {
  const { services, stores } = await createAppFixture();
  const resolvers = [];
  services.billing.isUnlocked = () => new Promise((resolve) => resolvers.push(resolve));
  services.appLifecycle.emitEvent('foreground');
  services.appLifecycle.emitEvent('foreground');

  resolvers[0](false);
  await flushPromises();
  resolvers[1](true);
  await flushPromises();

  expect(stores.entitlement.getState().entitlement.unlocked).toBe(true);
});

test('the app launches when the AsyncStorage marker cannot be written', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  const { stores } = await createAppFixture(services);

  expect(stores.entitlement.getState().hasFullAccess()).toBe(true);
});
