import { getArmedStopMs, isRunning } from './selectors';
import { completePass, finishPlayback } from './sentenceEnd';
import type { PlaybackState } from './state';
import { pausePlayback, startPlayback } from './transport';

/** For this long after a request, a report can be its late result rather than a headset button. */
const REPORT_LATENCY_MS = 1000;
/** A reported pause is real when the position moves less than `MOTION_THRESHOLD_MS` in this time. */
const PAUSE_CONFIRMATION_MS = 150;
const MOTION_THRESHOLD_MS = 20;

function updatePlayer(
  state: PlaybackState,
  changes: Partial<PlaybackState['player']>,
): PlaybackState {
  return { ...state, player: { ...state.player, ...changes } };
}

function hasRecentRequest(state: PlaybackState): boolean {
  return state.nowMs - state.player.lastRequestAtMs < REPORT_LATENCY_MS;
}

export function applyPlayingReport(state: PlaybackState, isPlaying: boolean): PlaybackState {
  const { player, nowMs } = state;
  if (isPlaying === player.isPlaying) return updatePlayer(state, { reportedPause: null });
  if (!isPlaying) {
    const reportedPause = { positionMs: player.reportedPositionMs, atMs: nowMs };
    return updatePlayer(state, { reportedPause });
  }

  // Unless the phase becomes `playing`, the command that follows pauses the player again.
  const started = updatePlayer(state, { isPlaying: true });
  if (hasRecentRequest(state) || state.audioFocus === 'interrupted') return started;
  // The headset has one button, and during a countdown that button means Pause.
  return isRunning(state) ? pausePlayback(started) : startPlayback(started);
}

/** Accepts a reported pause once the position shows that the player has really stopped. */
export function confirmReportedPause(state: PlaybackState): PlaybackState {
  const { reportedPause, reportedPositionMs } = state.player;
  if (!reportedPause) return state;
  if (Math.abs(reportedPositionMs - reportedPause.positionMs) > MOTION_THRESHOLD_MS) {
    return updatePlayer(state, { reportedPause: null });
  }
  const isConfirmed =
    state.nowMs - reportedPause.atMs >= PAUSE_CONFIRMATION_MS && !hasRecentRequest(state);
  return isConfirmed ? pausePlayback(state) : state;
}

export function applyEndReport(playing: PlaybackState): PlaybackState {
  if (!playing.player.isPlaying) return playing;
  const state = updatePlayer(playing, { isPlaying: false, reportedPause: null });
  // The end was reached before a backward seek; the command that follows starts the player again.
  const isStale =
    hasRecentRequest(state) && state.positionMs < state.seek.originMs - MOTION_THRESHOLD_MS;
  if (isStale) return state;

  const ended = { ...state, playableDurationMs: state.positionMs };
  return getArmedStopMs(ended) === null ? finishPlayback(ended) : completePass(ended);
}

export function applyFocusLoss(state: PlaybackState, isInterruption: boolean): PlaybackState {
  return { ...pausePlayback(state), audioFocus: isInterruption ? 'interrupted' : 'none' };
}
