import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PracticeSettings } from '../../domain/playback/practiceSettings';
import { getEffectiveMode, getEffectiveRate, isRunning } from '../../domain/playback/selectors';
import type { PositionSample } from '../../domain/playback/types';
import { clamp } from '../../utils/clamp';
import type { ItemSession } from './itemSession';
import type { PlaybackController } from './playbackController';
import type { PlayerDependencies } from './PlayerDependencies';
import type { PlaybackActions, PlaybackSnapshot, PlaybackStore } from './types';

type DerivedSnapshot = Omit<PlaybackSnapshot, 'volume' | 'areNotificationsRefused'>;

function deriveSnapshot(controller: PlaybackController, session: ItemSession): DerivedSnapshot {
  const state = controller.getState();
  const { itemId, loadStatus } = session.getState();
  return {
    itemId,
    loadStatus,
    durationMs: state.track.durationMs,
    sentences: state.track.sentences,
    waveform: state.track.waveform,
    phase: state.phase,
    isRunning: isRunning(state),
    sentenceIndex: state.sentenceIndex,
    hasHeardSentence: state.hasHeardSentence,
    loopPass: state.loopPass,
    practiceSettings: state.settings,
    effectiveMode: getEffectiveMode(state),
    effectiveRate: getEffectiveRate(state),
    isFastForwarding: state.fastForward !== null,
    selection: state.selection,
    isLimitReached: controller.isLimitReached(),
  };
}

function getChangedSettings(
  current: PracticeSettings,
  previous: PracticeSettings,
): Partial<PracticeSettings> {
  const entries = Object.entries(current);
  return Object.fromEntries(
    entries.filter(([name, value]) => value !== previous[name as keyof PracticeSettings]),
  );
}

export function createPlaybackStore(
  { entitlement, settings }: PlayerDependencies,
  controller: PlaybackController,
  session: ItemSession,
): PlaybackStore {
  const { dispatchEvent } = controller;
  const { openItem, playNextItem, savePosition } = session.getState();

  function getPosition(): PositionSample {
    const { positionMs, player } = controller.getState();
    return { positionMs, rate: player.isPlaying ? player.rate : 0 };
  }

  const store = createStore<PlaybackSnapshot & PlaybackActions>((set, get) => ({
    ...deriveSnapshot(controller, session),
    volume: 1,
    areNotificationsRefused: false,
    openItem,
    playNextItem,
    savePosition,
    getPosition,
    addPositionListener: (listener) => controller.addStateListener(() => listener(getPosition())),
    startPlayback() {
      // For an item that failed to load, this retries.
      const { itemId } = session.getState();
      if (itemId !== null) void openItem(itemId, { shouldPlay: true });
    },
    pausePlayback: () => dispatchEvent({ type: 'pauseRequested' }),
    togglePlayback: () => (get().isRunning ? get().pausePlayback() : get().startPlayback()),
    skipToPrevious: () => dispatchEvent({ type: 'skipRequested', direction: -1 }),
    skipToNext: () => dispatchEvent({ type: 'skipRequested', direction: 1 }),
    replaySentence: () => dispatchEvent({ type: 'replayRequested' }),
    playSentence: (sentenceIndex) => dispatchEvent({ type: 'sentenceRequested', sentenceIndex }),
    seekToPosition: (positionMs) => dispatchEvent({ type: 'seekRequested', positionMs }),
    startFastForward: () => dispatchEvent({ type: 'fastForwardStarted' }),
    stopFastForward: () => dispatchEvent({ type: 'fastForwardStopped' }),
    auditionRange: (range) => dispatchEvent({ type: 'auditionRequested', range }),
    setFreePlayback: (isEnabled) => dispatchEvent({ type: 'freePlaybackChanged', isEnabled }),
    setVolume(volume) {
      set({ volume: clamp(volume, 0, 1) });
      controller.setVolume(get().volume);
    },
    updatePracticeSettings(changes) {
      dispatchEvent({
        type: 'settingsChanged',
        settings: { ...controller.getState().settings, ...changes },
      });
    },
    startStarredPractice() {
      dispatchEvent({ type: 'selectionChanged', selection: { kind: 'starred' } });
    },
    startPassagePractice(firstIndex, lastIndex) {
      const first = get().sentences[Math.min(firstIndex, lastIndex)];
      const last = get().sentences[Math.max(firstIndex, lastIndex)];
      if (!first || !last) return;
      const range = { startMs: first.startMs, endMs: last.endMs };
      dispatchEvent({ type: 'selectionChanged', selection: { kind: 'passage', range } });
    },
    clearSelection: () => dispatchEvent({ type: 'selectionChanged', selection: null }),
  }));

  let publishedSnapshot = deriveSnapshot(controller, session);
  function publishSnapshot(): void {
    const snapshot = deriveSnapshot(controller, session);
    if (shallow(snapshot, publishedSnapshot)) return;
    publishedSnapshot = snapshot;
    store.setState(snapshot);
  }

  controller.addStateListener(publishSnapshot);
  session.subscribe(publishSnapshot);
  entitlement.subscribe(publishSnapshot);
  settings.subscribe((current, previous) => {
    const defaults = current.settings.practiceDefaults;
    const previousDefaults = previous.settings.practiceDefaults;
    if (defaults === previousDefaults) return;
    store.getState().updatePracticeSettings(getChangedSettings(defaults, previousDefaults));
  });
  return store;
}
