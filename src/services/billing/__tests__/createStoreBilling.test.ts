import { StoreBilling } from '../../../../modules/store-billing';
import { flushPromises } from '../../../test-utils/FakeClock';
import { createStoreBilling } from '../createStoreBilling';

jest.mock('../../../../modules/store-billing', () => ({
  StoreBilling: {
    ...jest.requireActual('../../../test-utils/createNativeEmitter').createNativeEmitter(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(),
    getOwnership: jest.fn(),
  },
}));

afterEach(() => {
  StoreBilling.removeAllListeners();
  jest.resetAllMocks();
});

const setOwnership = (ownership) =>
  jest.mocked(StoreBilling.getOwnership).mockResolvedValue(ownership);

test.each([
  ['owned', true],
  ['notOwned', false],
])('isUnlocked resolves the ownership %s to %s', async (ownership, expectedResult) => {
  setOwnership(ownership);

  await expect(createStoreBilling().isUnlocked()).resolves.toBe(expectedResult);
});

test('isUnlocked rejects when the device has no store record', async () => {
  setOwnership('noRecord');

  await expect(createStoreBilling().isUnlocked()).rejects.toThrow('no store record');
});

test('isUnlocked never synchronizes, which would prompt', async () => {
  setOwnership('owned');

  await createStoreBilling().isUnlocked();

  expect(StoreBilling.syncPurchases).not.toHaveBeenCalled();
});

test('restore finds a purchase that the synchronization delivers', async () => {
  setOwnership('noRecord');
  jest.mocked(StoreBilling.syncPurchases).mockImplementation(async () => setOwnership('owned'));

  await expect(createStoreBilling().restore()).resolves.toBe(true);
});

test('restore resolves to false when the synchronization delivers no record', async () => {
  setOwnership('noRecord');

  await expect(createStoreBilling().restore()).resolves.toBe(false);
});

test('restore rejects when the synchronization fails', async () => {
  jest.mocked(StoreBilling.syncPurchases).mockRejectedValue(new Error('Offline'));

  await expect(createStoreBilling().restore()).rejects.toThrow('Offline');
});

test('the payment sheet is reported only to the purchase that presented it', async () => {
  jest.mocked(StoreBilling.purchaseProduct).mockImplementation(async () => {
    StoreBilling.emitEvent('onStoreSheetPresented');
    return 'cancelled';
  });
  const billing = createStoreBilling();
  const onStoreSheetPresented = jest.fn();

  await billing.buy({ onStoreSheetPresented });
  await billing.buy();

  expect(onStoreSheetPresented).toHaveBeenCalledTimes(1);
});

test.each([
  ['an approved purchase', 'owned', [[true]]],
  ['a refund', 'notOwned', [[false]]],
  ['a change without a record', 'noRecord', []],
])('the change listener handles %s', async (_description, ownership, expectedCalls) => {
  const listener = jest.fn();
  createStoreBilling().addChangeListener(listener);
  setOwnership(ownership);

  StoreBilling.emitEvent('onPurchasesChanged');
  await flushPromises();

  expect(listener.mock.calls).toEqual(expectedCalls);
});
