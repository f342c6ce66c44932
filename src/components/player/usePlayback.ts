import { useSyncExternalStore } from 'react';

import type { Sentence } from '../../domain/segmentation/types';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { PlaybackActions } from '../../stores/player/types';

/** A player can report a position slightly before the target of a seek. */
const GAP_TOLERANCE_MS = 100;

/** The actions never change, so this subscribes to nothing. */
export function usePlaybackActions(): PlaybackActions {
  return useStores().playback.getState();
}

/** Null while the item is loading or unsegmented. */
export function useCurrentSentence(): Sentence | null {
  return useAppStore('playback', (state) => state.sentences[state.sentenceIndex] ?? null);
}

export function useIsSegmented(): boolean {
  return useAppStore('playback', (state) => state.sentences.length > 0);
}

/** True while the gap before `sentence` is playing. */
export function useIsPlayingGap(sentence: Sentence): boolean {
  const { addPositionListener, getPosition } = usePlaybackActions();
  return useSyncExternalStore(addPositionListener, () => {
    const { positionMs, rate } = getPosition();
    return rate > 0 && positionMs < sentence.startMs - GAP_TOLERANCE_MS;
  });
}

/** The position rounded down to a whole second, so that it renders once a second. */
export function useElapsedMs(): number {
  const { addPositionListener, getPosition } = usePlaybackActions();
  return useSyncExternalStore(
    addPositionListener,
    () => Math.floor(getPosition().positionMs / 1000) * 1000,
  );
}
