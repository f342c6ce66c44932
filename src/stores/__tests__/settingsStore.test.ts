import { createAppFixture } from '../../test-utils/createAppFixture';
import { createFakeServices } from '../../test-utils/createFakeServices';
import { flushPromises } from '../../test-utils/FakeClock';
import { SETTINGS_KEY } from '../settingsStore';

test('a changed default is there at the next launch', async () => {
  const { services, stores: firstStores } = await createAppFixture();
  firstStores.settings.getState().updatePracticeDefaults({ loopCount: 7 });

  const { stores } = await createAppFixture(services);

  expect(stores.settings.getState().settings.practiceDefaults.loopCount).toBe(7);
});

test('the app launches with corrupt stored settings', async () => {
  const services = createFakeServices();
  await services.keyValueStore.setItem(SETTINGS_KEY, '{not json');

  const { stores } = await createAppFixture(services);

  expect(stores.settings.getState().settings.practiceDefaults.mode).toBe('interval');
});

test('a failed save is shown', async () => {
  const { services, stores } = await createAppFixture();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  stores.settings.getState().updateSettings({ appearance: 'dark' });
  await flushPromises();

  expect(stores.toast.getState().lastToast.message).toMatch('Could not save');
});
