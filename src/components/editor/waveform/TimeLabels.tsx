import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useAppStore } from '../../../hooks/useStores';
import { formatPreciseTime, formatTime } from '../../../utils/format';
import { useRestingCursor } from '../useRestingCursor';
import { createAdjustableProps } from '../../ui/adjustableProps';
import { AnimatedLabel } from './AnimatedLabel';
import type { Projection } from './projection';

export const TIME_LABELS_HEIGHT = 28;
const ADJUST_STEP_MS = 100;

interface TimeLabelsProps {
  cursorMs: DerivedValue<number>;
  projection: DerivedValue<Projection>;
  durationMs: number;
}

/** The window's start and end, and the cursor between them. */
export function TimeLabels({ cursorMs, projection, durationMs }: TimeLabelsProps): ReactElement {
  const { t } = useTranslation();
  const moveCursor = useAppStore('editor', (state) => state.moveCursor);
  const restingCursorMs = useRestingCursor();
  const startText = useDerivedValue(() => formatTime(projection.get().startMs));
  const endText = useDerivedValue(() =>
    formatTime(Math.min(durationMs, projection.get().startMs + projection.get().spanMs)),
  );
  const cursorText = useDerivedValue(() => formatPreciseTime(cursorMs.get()));

  return (
    <View
      {...createAdjustableProps(
        t('editor.waveform.cursor'),
        restingCursorMs === null ? '' : formatPreciseTime(restingCursorMs),
        (direction) => moveCursor(direction * ADJUST_STEP_MS),
      )}
      accessibilityHint={t('editor.waveform.cursorHint')}
      style={styles.row}
    >
      <AnimatedLabel
        testID="window-start"
        text={startText}
        color="textSecondary"
        style={styles.start}
      />
      <AnimatedLabel
        testID="cursor-time"
        text={cursorText}
        color="textPrimary"
        style={styles.cursor}
      />
      <AnimatedLabel testID="window-end" text={endText} color="textSecondary" style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: TIME_LABELS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
  },
  start: { width: 70 },
  cursor: { width: 100, textAlign: 'center' },
  end: { width: 70, textAlign: 'right' },
});
