import type { BaseDependencies } from '../createBaseStores';
import type { LibraryStores } from '../library/createLibraryStores';
import type { PlaybackStore, RecordingStore, SleepTimerStore, StarsStore } from './types';

export interface PlayerStores {
  playback: PlaybackStore;
  sleepTimer: SleepTimerStore;
  stars: StarsStore;
  recording: RecordingStore;
}

export function createPlayerStores(_dependencies: BaseDependencies & LibraryStores): PlayerStores {
  return {} as PlayerStores;
}
