import { createItemSession } from './itemSession';
import { connectLockScreen } from './lockScreen';
import { createPlaybackController } from './playbackController';
import { createPlaybackStore } from './playbackStore';
import type { PlayerDependencies } from './PlayerDependencies';
import { createRecordingStore } from './recordingStore';
import { createSleepTimerStore } from './sleepTimerStore';
import { createStarsStore } from './starsStore';
import type { PlaybackStore, RecordingStore, SleepTimerStore, StarsStore } from './types';

export interface PlayerStores {
  playback: PlaybackStore;
  sleepTimer: SleepTimerStore;
  stars: StarsStore;
  recording: RecordingStore;
}

export function createPlayerStores(dependencies: PlayerDependencies): PlayerStores {
  const controller = createPlaybackController(dependencies);
  const session = createItemSession(dependencies, controller);
  const playback = createPlaybackStore(dependencies, controller, session);
  connectLockScreen(dependencies, controller, playback);
  return {
    playback,
    sleepTimer: createSleepTimerStore(dependencies.services.clock, controller),
    stars: createStarsStore(dependencies, controller, session),
    recording: createRecordingStore(dependencies, controller, playback),
  };
}
