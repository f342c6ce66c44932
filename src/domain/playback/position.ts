import { applyPositionJump } from './cursor';
import type { Observation } from './events';
import type { PlaybackState } from './state';

const SETTLE_TIMEOUT_MS = 1000;
const SETTLE_TOLERANCE_MS = 100;
/** A position this far from the expected one comes from a seek that nobody requested here. */
const JUMP_THRESHOLD_MS = 1000;

export function completeSeek(state: PlaybackState, seekId: number): PlaybackState {
  const { seek } = state;
  if (seek.id !== seekId || seek.status !== 'requested') return state;
  const deadlineMs = state.nowMs + SETTLE_TIMEOUT_MS;
  return { ...state, seek: { ...seek, status: 'settling', deadlineMs } };
}

/** Whether `reportedMs` shows the result of the seek rather than a position from before it. */
function isSeekResult(previous: PlaybackState, reportedMs: number, expectedMs: number): boolean {
  const { originMs, targetMs } = previous.seek;
  const isAtTarget = Math.abs(reportedMs - targetMs) < 1 && reportedMs !== originMs;
  // A stale position can be near the target too, but it does not move.
  const isMovingNearTarget =
    reportedMs !== previous.player.reportedPositionMs &&
    reportedMs >= targetMs - SETTLE_TOLERANCE_MS &&
    reportedMs <= expectedMs + SETTLE_TOLERANCE_MS;
  return isAtTarget || isMovingNearTarget;
}

/** Updates the time and the position. A stale position is replaced by the expected one. */
export function applyObservation(previous: PlaybackState, observation: Observation): PlaybackState {
  const { nowMs, reportedPositionMs } = observation;
  const { seek, player } = previous;
  const state = { ...previous, nowMs, player: { ...player, reportedPositionMs } };
  if (!state.isLoaded) return state;
  if (seek.status === 'requested') {
    return nowMs >= seek.deadlineMs ? completeSeek(state, seek.id) : state;
  }

  const playedMs = player.isPlaying ? (nowMs - previous.nowMs) * player.rate : 0;
  const expectedMs = previous.positionMs + playedMs;
  const canBeStale = seek.status === 'settling' && nowMs < seek.deadlineMs;
  if (canBeStale && !isSeekResult(previous, reportedPositionMs, expectedMs)) {
    return { ...state, positionMs: expectedMs };
  }

  const observed: PlaybackState = {
    ...state,
    positionMs: reportedPositionMs,
    seek: { ...seek, status: 'settled' },
  };
  const hasJumped =
    reportedPositionMs < previous.positionMs - JUMP_THRESHOLD_MS ||
    reportedPositionMs > expectedMs + JUMP_THRESHOLD_MS;
  return hasJumped ? applyPositionJump(observed) : observed;
}
