import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampSpan, clampStart, convertXToTime, getStartLimits } from './projection';
import type { Viewport } from './useViewport';

/** A touch that travels less is a tap. */
const PAN_THRESHOLD = 8;

interface PinchOrigin {
  /** The time that stays between the two fingers. */
  focalMs: number;
  spanMs: number;
}

/** Pans with inertia, zooms around the fingers, and reports the time of a tap. */
export function useDetailGesture(
  { startMs, spanMs, projection }: Viewport,
  durationMs: number,
  onTap: (timeMs: number) => void,
): ComposedGesture {
  const pinchOrigin = useSharedValue<PinchOrigin | null>(null);

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onBegin(() => cancelAnimation(startMs))
    .onChange((event) => {
      if (pinchOrigin.get() !== null) return;
      const changeMs = (event.changeX / projection.get().width) * spanMs.get();
      startMs.set(clampStart(startMs.get() - changeMs, spanMs.get(), durationMs));
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted || pinchOrigin.get() !== null) return;
      const velocity = (-event.velocityX / projection.get().width) * spanMs.get();
      startMs.set(withDecay({ velocity, clamp: getStartLimits(spanMs.get(), durationMs) }));
    });

  const pinch = Gesture.Pinch()
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other lifts.
      if (event.numberOfPointers < 2) return;
      const origin = pinchOrigin.get() ?? {
        focalMs: convertXToTime(projection.get(), event.focalX),
        spanMs: spanMs.get() * event.scale,
      };
      const zoomedSpanMs = clampSpan(origin.spanMs / event.scale, durationMs);
      const focalOffsetMs = (event.focalX / projection.get().width) * zoomedSpanMs;
      pinchOrigin.set(origin);
      spanMs.set(zoomedSpanMs);
      startMs.set(clampStart(origin.focalMs - focalOffsetMs, zoomedSpanMs, durationMs));
    })
    .onFinalize(() => pinchOrigin.set(null));

  const tap = Gesture.Tap()
    .maxDistance(PAN_THRESHOLD)
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onTap, convertXToTime(projection.get(), event.x));
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
