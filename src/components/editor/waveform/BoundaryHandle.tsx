import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { BoundaryLimits } from '../../../domain/editor/boundaries';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { formatPreciseTime } from '../../../utils/format';
import { Icon } from '../../ui/Icon';
import { createAdjustableProps } from '../../ui/adjustableProps';
import { convertTimeToX, type Projection } from './projection';

const KNOB_SIZE = 24;
/** Less than the waveform's pan threshold, so that a drag on the handle wins. */
const DRAG_THRESHOLD = 4;
const ADJUST_STEP_MS = 50;

interface BoundaryHandleProps {
  boundaryMs: number;
  limits: BoundaryLimits;
  /** The time under the finger, until the move is saved; null at other times. */
  dragMs: SharedValue<number | null>;
  projection: DerivedValue<Projection>;
  onMove: (targetMs: number) => Promise<void>;
}

/** The selected boundary. Its whole line can be dragged. */
export function BoundaryHandle({
  boundaryMs,
  limits: { minimumMs, maximumMs },
  dragMs,
  projection,
  onMove,
}: BoundaryHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function finishDrag(targetMs: number): void {
    // The handle stays at `targetMs` until `boundaryMs` has been rendered with its new value.
    void onMove(targetMs).then(() => requestAnimationFrame(() => dragMs.set(null)));
  }

  const drag = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => {
      const { startMs, spanMs, width } = projection.get();
      const fingerMs = boundaryMs + (event.translationX / width) * spanMs;
      const visibleMs = Math.round(clamp(fingerMs, startMs, startMs + spanMs));
      dragMs.set(clamp(visibleMs, minimumMs, maximumMs));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(finishDrag, dragMs.get() ?? boundaryMs);
      else dragMs.set(null);
    });

  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(projection.get(), dragMs.get() ?? boundaryMs);
    const limitedX = clamp(x, -MIN_TOUCH_SIZE, projection.get().width + MIN_TOUCH_SIZE);
    return { transform: [{ translateX: limitedX }] };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        {...createAdjustableProps(
          t('editor.waveform.selectedBoundary'),
          formatPreciseTime(boundaryMs),
          (direction) => void onMove(boundaryMs + direction * ADJUST_STEP_MS),
        )}
        accessibilityHint={t('editor.waveform.selectedBoundaryHint')}
        style={[styles.touchArea, positionStyle]}
      >
        <View style={styles.line} />
        <View style={styles.knob}>
          <Icon icon={ChevronsLeftRight} size={15} color="surface" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  line: { flex: 1, width: 2.5, backgroundColor: colors.textPrimary },
  knob: {
    position: 'absolute',
    top: 3,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.textPrimary,
  },
}));
