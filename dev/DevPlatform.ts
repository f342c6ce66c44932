import type { Services } from '../src/services/Services';
import type { ExternalDrive } from './browser/externalDrive';
import type { Faults } from './controls/faults';

export interface LaunchOptions {
  shouldSeed: boolean;
  isMenuVisible: boolean;
  faults: Partial<Faults>;
}

/** What differs between the dev entry in a browser and on a phone. */
export interface DevPlatform {
  services: Omit<Services, 'billing'>;
  launchOptions: LaunchOptions;
  /** Null on a phone, where linked directories are real. */
  externalDrive: ExternalDrive | null;
  deleteAppFiles(): Promise<void>;
}
