import { Directory, Paths } from 'expo-file-system';

import { createNativeServices } from '../../src/services/createNativeServices';
import type { DevPlatform } from '../DevPlatform';

/** The directory of `createNativeFileStorage`. */
const STORAGE_DIRECTORY_NAME = 'storage';

export function createPhonePlatform(): DevPlatform {
  return {
    services: createNativeServices(),
    launchOptions: { shouldSeed: true, isMenuVisible: true, faults: {} },
    externalDrive: null,
    async deleteAppFiles() {
      const directory = new Directory(Paths.document, STORAGE_DIRECTORY_NAME);
      if (directory.exists) directory.list().forEach((entry) => entry.delete());
    },
  };
}
