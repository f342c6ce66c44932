import type { Services } from '../src/services/Services';
import type { Stores } from '../src/stores/createStores';
import type { ExternalDrive } from './browser/externalDrive';
import type { DevControls } from './controls/createDevControls';

/** `globalThis.sayback`, for end-to-end tests and the JavaScript console. */
export interface DevApi {
  /** `ready` once the stores exist and the sample course, if requested, is imported and analyzed. */
  status: 'starting' | 'ready' | 'failed';
  /** Throws until the database is open. */
  readonly stores: Stores;
  readonly services: Services;
  readonly controls: DevControls;
  /** Throws on a phone. */
  readonly externalDrive: ExternalDrive;
}

declare global {
  var sayback: DevApi;
}
