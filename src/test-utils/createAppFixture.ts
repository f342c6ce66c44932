import { initializeI18n } from '../i18n/initializeI18n';
import { createStores } from '../stores/createStores';
import { createFakeServices } from './createFakeServices';
import { flushPromises } from './FakeClock';

export const TRIAL_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

/** Launches the real stores on fake services. */
export async function createAppFixture(services = createFakeServices()) {
  initializeI18n('en');
  const stores = await createStores(services);
  await flushPromises();
  return { services, stores };
}
