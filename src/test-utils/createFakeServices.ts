import { FakeBilling } from '../../dev/FakeBilling';
import { createEventEmitter } from '../utils/eventEmitter';
import { createFakeFileServices } from './createFakeFileServices';
import { createFakePlaybackServices } from './createFakePlaybackServices';
import { createTestDatabase } from './createTestDatabase';
import { FakeClock } from './FakeClock';

export function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** Passing the same object to `createStores` again simulates the next launch. */
export function createFakeServices() {
  const clock = new FakeClock();
  const database = createTestDatabase();
  const fileServices = createFakeFileServices();
  let idCount = 0;

  return {
    ...fileServices,
    ...createFakePlaybackServices({ clock, ...fileServices }),
    clock,
    database,
    appLifecycle: createEventEmitter(),
    billing: new FakeBilling(clock, createMemoryKeyValueStore()),
    brightness: {
      getBrightness: jest.fn(async () => 0.5),
      setBrightness: jest.fn(),
      restoreBrightness: jest.fn(),
    },
    display: { setOrientationLock: jest.fn(), setKeepAwake: jest.fn() },
    haptics: { playHaptic: jest.fn() },
    keyValueStore: createMemoryKeyValueStore(),
    createId: () => `id-${++idCount}`,
    openDatabase: async () => database,
    openSystemSettings: jest.fn(),
  };
}
