import { t } from 'i18next';

import type { PlaybackCommand, PlaybackInput } from '../../domain/playback/events';
import { reducePlayback } from '../../domain/playback/reducePlayback';
import { createPlaybackState, type PlaybackState } from '../../domain/playback/state';
import type { CancelTimer } from '../../services/clock/Clock';
import type { MediaPlayer, MediaPlayerEvent } from '../../services/mediaPlayer/MediaPlayer';
import { createEventEmitter, type Unsubscribe } from '../../utils/eventEmitter';
import type { BaseDependencies } from '../createBaseStores';
import { createPlaybackLimit } from './playbackLimit';

/** Feeds `reducePlayback` and executes its commands. It is the only caller of the item's player. */
export interface PlaybackController {
  getState(): PlaybackState;
  /** Synchronous. A listener may call it. */
  dispatchEvent(input: PlaybackInput): void;
  /** Takes a loaded player. It stays attached until `detachPlayer`, which does not release it. */
  attachPlayer(player: MediaPlayer): void;
  /** `keepsPlaying`: the item that loads next continues this playback. */
  detachPlayer(keepsPlaying: boolean): void;
  setVolume(volume: number): void;
  isLimitReached(): boolean;
  /** `listener` runs before each event, so an event that it dispatches takes effect first. */
  addBeforeEventListener(listener: () => void): Unsubscribe;
  /** `listener` runs after each event's commands have been executed. */
  addStateListener(listener: () => void): Unsubscribe;
}

export function createPlaybackController(dependencies: BaseDependencies): PlaybackController {
  const { entitlement, paywall, services, settings, toast } = dependencies;
  const { audioFocus, clock } = services;
  const limit = createPlaybackLimit(entitlement);
  const beforeEventEmitter = createEventEmitter<void>();
  const stateEmitter = createEventEmitter<void>();
  let state = createPlaybackState(settings.getState().settings.practiceDefaults);
  let player: MediaPlayer | null = null;
  let removePlayerListener: Unsubscribe | undefined;
  let cancelTimer: CancelTimer | undefined;
  let volume = 1;

  async function seekToPosition(positionMs: number, seekId: number): Promise<void> {
    // After a rejected seek, the reported position shows where the player is.
    await player?.seekToPosition(positionMs).catch(() => undefined);
    dispatchEvent({ type: 'seekCompleted', seekId });
  }

  async function acquireFocus(): Promise<void> {
    if (await audioFocus.acquireFocus().catch(() => false)) {
      dispatchEvent({ type: 'focusGranted' });
    } else {
      dispatchEvent({ type: 'focusLost', isInterruption: true });
      toast.getState().showToast({ kind: 'error', message: t('playback.audioBusy') });
    }
  }

  async function continueAfterPurchase(): Promise<void> {
    const hasAccess = await paywall.getState().requestFullAccess('playbackLimit');
    if (hasAccess && player) dispatchEvent({ type: 'playRequested' });
  }

  function executeCommand(command: PlaybackCommand): void {
    switch (command.type) {
      case 'startPlayback':
        return player?.startPlayback();
      case 'pausePlayback':
        return player?.pausePlayback();
      case 'setRate':
        return player?.setRate(command.rate);
      case 'seekToPosition':
        return void seekToPosition(command.positionMs, command.seekId);
      case 'acquireFocus':
        return void acquireFocus();
      case 'requestFullAccess':
        return void continueAfterPurchase();
      case 'startTimer':
        cancelTimer = clock.startTimer(
          command.delayMs,
          () => dispatchEvent({ type: 'timerElapsed' }),
          { keepProcessAwake: command.keepProcessAwake },
        );
    }
  }

  function dispatchEvent(input: PlaybackInput): void {
    beforeEventEmitter.emitEvent();
    const nowMs = clock.getMonotonicTimeMs();
    if (state.player.isPlaying) limit.addPlayingTime(nowMs - state.nowMs);
    const observation = {
      nowMs,
      isLimitReached: limit.isReached(),
      reportedPositionMs: player?.getPositionMs() ?? 0,
    };
    const transition = reducePlayback(state, { ...input, observation });
    state = transition.state;
    cancelTimer?.();
    transition.commands.forEach(executeCommand);
    stateEmitter.emitEvent();
  }

  function handlePlayerEvent(event: MediaPlayerEvent): void {
    if (event.type === 'ended') dispatchEvent({ type: 'endReported' });
    if (event.type === 'playingChanged') {
      dispatchEvent({ type: 'playingReported', isPlaying: event.isPlaying });
    }
  }

  audioFocus.addLossListener((loss) =>
    dispatchEvent({ type: 'focusLost', isInterruption: loss === 'interrupted' }),
  );

  return {
    getState: () => state,
    dispatchEvent,
    attachPlayer(loadedPlayer) {
      player = loadedPlayer;
      player.setVolume(volume);
      removePlayerListener = player.addListener(handlePlayerEvent);
    },
    detachPlayer(keepsPlaying) {
      dispatchEvent({ type: 'itemUnloaded', keepsPlaying });
      removePlayerListener?.();
      player = null;
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      player?.setVolume(volume);
    },
    isLimitReached: limit.isReached,
    addBeforeEventListener: beforeEventEmitter.addListener,
    addStateListener: stateEmitter.addListener,
  };
}
