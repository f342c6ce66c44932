import type { Services } from '../../src/services/Services';
import type { DevPlatform } from '../DevPlatform';
import { FakeBilling } from '../FakeBilling';
import { causeRenderError } from './causeRenderError';
import { createOffsetClock, type OffsetClock } from './createOffsetClock';
import { createFaultStore, type FaultStore } from './faults';
import { injectFaults } from './injectFaults';
import { injectSystemEvents, type SystemEventControls } from './injectSystemEvents';
import { createDeviceStore, observeDevice, type DeviceStore } from './observeDevice';
import { observePlayers } from './observePlayers';
import { resetApp } from './resetApp';

export interface DevControls extends SystemEventControls {
  faults: FaultStore;
  device: DeviceStore;
  billing: FakeBilling;
  advanceClock: OffsetClock['advanceClock'];
  getPlayers: ReturnType<typeof observePlayers>['getPlayers'];
  resetApp: typeof resetApp;
  causeRenderError(): Promise<void>;
}

/** Wraps the platform's services so that the dev menu and tests can observe and drive them. */
export async function createDevControls(
  platform: DevPlatform,
): Promise<{ services: Services; controls: DevControls }> {
  const { keyValueStore, mediaPlayerProvider } = platform.services;
  const faults = createFaultStore(platform.launchOptions.faults);
  const device = createDeviceStore();
  const clock = await createOffsetClock(platform.services.clock, keyValueStore);
  const players = observePlayers(mediaPlayerProvider);

  const billing = new FakeBilling(clock, keyValueStore);
  billing.outcome = faults.getState().billing;
  faults.subscribe((state, previousState) => {
    if (state.billing !== previousState.billing) billing.outcome = state.billing;
  });

  const { services, controls: systemEventControls } = injectSystemEvents({
    ...platform.services,
    billing,
    clock,
    mediaPlayerProvider: players.provider,
  });

  return {
    services: injectFaults(observeDevice(services, device), faults),
    controls: {
      ...systemEventControls,
      faults,
      device,
      billing,
      advanceClock: clock.advanceClock,
      getPlayers: players.getPlayers,
      resetApp,
      causeRenderError: () => causeRenderError(sayback.stores),
    },
  };
}
