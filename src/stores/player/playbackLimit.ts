import { FREE_PLAYBACK_MS } from '../../domain/entitlement/entitlement';
import type { EntitlementStore } from '../billing/entitlementStore';

interface PlaybackLimit {
  /** Counts only while the learner has no full access. */
  addPlayingTime(durationMs: number): void;
  isReached(): boolean;
}

/** The free playing time of this launch, across items. */
export function createPlaybackLimit(entitlement: EntitlementStore): PlaybackLimit {
  const { hasFullAccess } = entitlement.getState();
  let playedMs = 0;
  return {
    addPlayingTime(durationMs) {
      if (!hasFullAccess()) playedMs += durationMs;
    },
    isReached: () => playedMs >= FREE_PLAYBACK_MS && !hasFullAccess(),
  };
}
