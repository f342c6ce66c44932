import { deriveCommands, type PlaybackTransition } from './commands';
import {
  changeFreePlayback,
  changeSelection,
  changeSettings,
  changeStars,
  changeTrack,
  loadItem,
  unloadItem,
} from './configuration';
import { playSentence } from './cursor';
import type { ItemEvent, PlaybackEvent, PlaybackInput } from './events';
import {
  applyEndReport,
  applyFocusLoss,
  applyPlayingReport,
  confirmReportedPause,
} from './playerReports';
import { applyObservation, completeSeek } from './position';
import { isRunning } from './selectors';
import { advancePlayback } from './sentenceEnd';
import type { PlaybackState } from './state';
import {
  pausePlayback,
  replaySentence,
  seekToPosition,
  skipSentence,
  startAudition,
  startFastForward,
  startPlayback,
  stopFastForward,
} from './transport';

function applyItemEvent(state: PlaybackState, event: ItemEvent): PlaybackState {
  switch (event.type) {
    case 'trackChanged':
      return changeTrack(state, event.track);
    case 'selectionChanged':
      return changeSelection(state, event.selection);
    case 'skipRequested':
      return skipSentence(state, event.direction);
    case 'replayRequested':
      return replaySentence(state);
    case 'sentenceRequested':
      return playSentence(state, event.sentenceIndex);
    case 'seekRequested':
      return seekToPosition(state, event.positionMs);
    case 'auditionRequested':
      return startAudition(state, event.range);
    case 'fastForwardStarted':
      return startFastForward(state);
    case 'fastForwardStopped':
      return stopFastForward(state);
    case 'timerElapsed':
      return confirmReportedPause(state);
    case 'seekCompleted':
      return completeSeek(state, event.seekId);
    case 'playingReported':
      return applyPlayingReport(state, event.isPlaying);
    case 'endReported':
      return applyEndReport(state);
  }
}

function applyEvent(state: PlaybackState, event: PlaybackInput): PlaybackState {
  switch (event.type) {
    case 'itemUnloaded':
      return unloadItem(state, event.keepsPlaying);
    case 'itemLoaded':
      return loadItem(state, event.track, event.positionMs);
    case 'playRequested':
      return startPlayback(state);
    case 'pauseRequested':
      return pausePlayback(state);
    case 'settingsChanged':
      return changeSettings(state, event.settings);
    case 'starsChanged':
      return changeStars(state, event.starTimesMs);
    case 'freePlaybackChanged':
      return changeFreePlayback(state, event.isEnabled);
    case 'focusGranted':
      return state.audioFocus === 'requested' ? { ...state, audioFocus: 'held' } : state;
    case 'focusLost':
      return applyFocusLoss(state, event.isInterruption);
    default:
      return state.isLoaded ? applyItemEvent(state, event) : state;
  }
}

/** The playback state machine: every screen, the lock screen and the player feed it events. */
export function reducePlayback(state: PlaybackState, event: PlaybackEvent): PlaybackTransition {
  const target = advancePlayback(applyEvent(applyObservation(state, event.observation), event));
  if (!event.observation.isLimitReached || !isRunning(target)) return deriveCommands(state, target);

  const refusal = deriveCommands(state, pausePlayback(target));
  return { ...refusal, commands: [...refusal.commands, { type: 'requestFullAccess' }] };
}
