import type { PlaybackCommand } from './events';
import { getArmedStopMs, getEffectiveRate } from './selectors';
import type { PlaybackState } from './state';

const POLL_INTERVAL_MS = 50;

export interface PlaybackTransition {
  state: PlaybackState;
  commands: PlaybackCommand[];
}

function getTimerCommand(state: PlaybackState): PlaybackCommand | null {
  const { phase, player } = state;
  if (phase.kind === 'countdown') {
    return { type: 'startTimer', delayMs: phase.deadlineMs - state.nowMs, keepProcessAwake: true };
  }
  if (phase.kind !== 'playing' || !state.isLoaded) return null;
  if (!player.isPlaying) {
    return { type: 'startTimer', delayMs: POLL_INTERVAL_MS, keepProcessAwake: true };
  }
  const timeToStopMs = ((getArmedStopMs(state) ?? Infinity) - state.positionMs) / player.rate;
  const delayMs = Math.min(POLL_INTERVAL_MS, Math.max(1, timeToStopMs));
  return { type: 'startTimer', delayMs, keepProcessAwake: false };
}

/**
 * Returns the commands that bring the player in line with `target`. The player is paused for the
 * whole of a seek, so that nothing after the old position is heard.
 */
export function deriveCommands(previous: PlaybackState, target: PlaybackState): PlaybackTransition {
  const { seek, player, isLoaded } = target;
  const isPhasePlaying = isLoaded && target.phase.kind === 'playing';
  const isPlaying = isPhasePlaying && target.audioFocus === 'held' && seek.status !== 'requested';
  const needsFocus = isPhasePlaying && ['none', 'interrupted'].includes(target.audioFocus);
  const rate = isPlaying ? getEffectiveRate(target) : player.rate;

  const requests: PlaybackCommand[] = [];
  if (seek.id !== previous.seek.id) {
    requests.push({ type: 'seekToPosition', positionMs: seek.targetMs, seekId: seek.id });
  }
  if (rate !== player.rate) requests.push({ type: 'setRate', rate });
  if (isPlaying && !player.isPlaying) requests.push({ type: 'startPlayback' });

  const state: PlaybackState = {
    ...target,
    audioFocus: needsFocus ? 'requested' : target.audioFocus,
    player: {
      ...player,
      isPlaying,
      rate,
      lastRequestAtMs: requests.length > 0 ? target.nowMs : player.lastRequestAtMs,
      reportedPause: isPlaying ? player.reportedPause : null,
    },
  };

  const commands: PlaybackCommand[] = [];
  if (player.isPlaying && !isPlaying) commands.push({ type: 'pausePlayback' });
  commands.push(...requests);
  if (needsFocus) commands.push({ type: 'acquireFocus' });
  const timerCommand = getTimerCommand(state);
  if (timerCommand) commands.push(timerCommand);
  return { state, commands };
}
