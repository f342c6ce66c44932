import { useEffect, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../../hooks/useServices';
import { useAppStore, useStores } from '../../../hooks/useStores';
import { MOTION_DURATION_MS } from '../../../theme/metrics';
import type { GestureHandlers, LevelKind } from './GestureArea';
import { useLevels } from './useLevels';

/** The drag offset at which a swiped card has faded out. */
export const CARD_EXIT_OFFSET = 420;
const CARD_EXIT_DURATION_MS = 150;
const FEEDBACK_DURATION_MS = 1000;

export type FeedbackKind = LevelKind | 'play' | 'pause' | 'previous' | 'next' | 'swipeOff';

export interface PlayerGestures {
  handlers: GestureHandlers;
  areControlsVisible: boolean;
  feedback: FeedbackKind | null;
  shownLevel: SharedValue<number>;
}

/** Connects the Player's gestures to playback and keeps the state of their feedback. */
export function usePlayerGestures(): PlayerGestures {
  const { haptics } = useServices();
  const { playback } = useStores();
  const { shownLevel, adjustLevel } = useLevels();
  const dragOffset = useSharedValue(0);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [feedback, setFeedback] = useState<FeedbackKind | null>(null);
  const feedbackTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isSwipeEnabled = useAppStore('playback', (state) => state.effectiveMode !== 'continuous');

  useEffect(() => () => clearTimeout(feedbackTimerRef.current), []);

  function showFeedback(kind: FeedbackKind): void {
    setFeedback(kind);
    clearTimeout(feedbackTimerRef.current);
    feedbackTimerRef.current = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
  }

  function returnCard(): void {
    dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }

  function dismissCard(exitOffset: number): void {
    dragOffset.set(
      withTiming(exitOffset, { duration: CARD_EXIT_DURATION_MS }, (isFinished) => {
        if (isFinished) dragOffset.set(0);
      }),
    );
  }

  const handlers: GestureHandlers = {
    dragOffset,
    isSwipeEnabled,
    toggleControls: () => setAreControlsVisible((areVisible) => !areVisible),
    togglePlayback() {
      haptics.playHaptic('selection');
      showFeedback(playback.getState().isRunning ? 'pause' : 'play');
      playback.getState().togglePlayback();
    },
    startFastForward() {
      haptics.playHaptic('press');
      playback.getState().startFastForward();
    },
    stopFastForward: () => playback.getState().stopFastForward(),
    finishSwipe(direction) {
      if (!isSwipeEnabled) {
        showFeedback('swipeOff');
        returnCard();
        return;
      }
      const { sentenceIndex, skipToNext, skipToPrevious } = playback.getState();
      haptics.playHaptic('selection');
      showFeedback(direction);
      if (direction === 'next') skipToNext();
      else skipToPrevious();
      if (playback.getState().sentenceIndex === sentenceIndex) returnCard();
      else dismissCard(direction === 'next' ? -CARD_EXIT_OFFSET : CARD_EXIT_OFFSET);
    },
    adjustLevel(kind, change) {
      void adjustLevel(kind, change).then(() => showFeedback(kind));
    },
  };
  return { handlers, areControlsVisible, feedback, shownLevel };
}
