import { useEffect, useEffectEvent } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../../theme/metrics';
import { clampSpan, clampStart, DEFAULT_SPAN_MS, type Projection } from './projection';

/** The share of the window that precedes the cursor after a scroll to it. */
const CURSOR_LEAD_FRACTION = 0.15;
/** A larger change of the cursor between two frames is a seek. */
const MAX_PLAYBACK_STEP_MS = 500;

/** The visible window of the detail waveform. It lives on the UI thread. */
export interface Viewport {
  startMs: SharedValue<number>;
  spanMs: SharedValue<number>;
  projection: DerivedValue<Projection>;
}

interface ViewportOptions {
  cursorMs: DerivedValue<number>;
  initialCursorMs: number;
  durationMs: number;
  width: number;
  isPlaying: boolean;
}

/** The window follows the cursor, except while the user has panned away from it. */
export function useViewport({
  cursorMs,
  initialCursorMs,
  durationMs,
  width,
  isPlaying,
}: ViewportOptions): Viewport {
  const initialSpanMs = clampSpan(DEFAULT_SPAN_MS, durationMs);
  const spanMs = useSharedValue(initialSpanMs);
  const startMs = useSharedValue(
    clampStart(initialCursorMs - initialSpanMs * CURSOR_LEAD_FRACTION, initialSpanMs, durationMs),
  );
  const projection = useDerivedValue(() => ({
    startMs: startMs.get(),
    spanMs: spanMs.get(),
    width,
  }));

  function isVisible(timeMs: number): boolean {
    'worklet';
    return timeMs >= startMs.get() && timeMs <= startMs.get() + spanMs.get();
  }

  function revealCursor(): void {
    'worklet';
    if (isVisible(cursorMs.get())) return;
    const leadMs = spanMs.get() * CURSOR_LEAD_FRACTION;
    const targetMs = clampStart(cursorMs.get() - leadMs, spanMs.get(), durationMs);
    const isNear = Math.abs(targetMs - startMs.get()) <= 2 * spanMs.get();
    startMs.set(isNear ? withTiming(targetMs, { duration: MOTION_DURATION_MS }) : targetMs);
  }

  useAnimatedReaction(
    () => cursorMs.get(),
    (currentMs, previousMs) => {
      // The cursor can move between the first render and the first reaction.
      const isSeek = previousMs === null || Math.abs(currentMs - previousMs) > MAX_PLAYBACK_STEP_MS;
      if (isSeek || isVisible(previousMs)) revealCursor();
    },
  );

  const handlePlaybackStart = useEffectEvent(() => scheduleOnUI(revealCursor));
  useEffect(() => {
    if (isPlaying) handlePlaybackStart();
  }, [isPlaying]);

  return { startMs, spanMs, projection };
}
