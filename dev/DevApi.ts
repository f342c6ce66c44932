import type { Services } from '../src/services/Services';
import type { Stores } from '../src/stores/createStores';
import type { StartupStore } from '../src/stores/startupStore';
import type { ExternalDrive } from './browser/externalDrive';
import type { DevControls } from './controls/createDevControls';

/** `globalThis.sayback`, for end-to-end tests and the JavaScript console. */
export interface DevApi {
  readonly startupStore: StartupStore;
  /** Throws until the startup status is `ready`. */
  readonly stores: Stores;
  readonly services: Services;
  readonly controls: DevControls;
  /** Throws on a phone. */
  readonly externalDrive: ExternalDrive;
}

declare global {
  var sayback: DevApi;
}
