import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftResult } from '../../domain/editor/shiftSentences';
import { useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';
import { Touchable } from '../ui/Touchable';

const STEPS_MS = [-10_000, -1000, -100, 100, 1000, 10_000];

interface ShiftSheetProps {
  offsetMs: number;
  /** What `offsetMs` would give. */
  shift: ShiftResult;
  onChangeOffset: (offsetMs: number) => void;
  onClose: () => void;
}

/** Short enough to leave the waveform, which previews the shift, in view. */
export function ShiftSheet({
  offsetMs,
  shift,
  onChangeOffset,
  onClose,
}: ShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor } = useStores();
  // The button can still be tapped while the sheet slides out.
  const isSubmittedRef = useRef(false);
  const isLossy = shift.removedCount > 0 || shift.trimmedCount > 0;

  function describeOffset(valueMs: number): string {
    if (valueMs === 0) return t('editor.shift.unchanged');
    const seconds = Math.abs(valueMs) / 1000;
    return t(valueMs < 0 ? 'editor.shift.earlier' : 'editor.shift.later', { seconds });
  }

  function describeOutcome(): string {
    if (shift.sentences.length === 0) return t('editor.shift.allRemoved');
    if (shift.removedCount > 0) return t('editor.shift.removed', { count: shift.removedCount });
    if (shift.trimmedCount > 0) return t('editor.shift.trimmed', { count: shift.trimmedCount });
    return t('editor.shift.previewHint');
  }

  async function applyShift(): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    if (await editor.getState().shiftTimings(offsetMs)) onClose();
    else isSubmittedRef.current = false;
  }

  return (
    <Sheet onClose={onClose}>
      <SheetHeader title={t('editor.shift.title')} />
      <View aria-live="polite" style={styles.summary}>
        <AppText variant="value" color="accentText" isCentered style={styles.offset}>
          {describeOffset(offsetMs)}
        </AppText>
        <AppText variant="caption" color={isLossy ? 'danger' : 'textSecondary'} isCentered>
          {describeOutcome()}
        </AppText>
      </View>
      <View style={styles.steps}>
        {STEPS_MS.map((stepMs) => (
          <Touchable
            key={stepMs}
            aria-label={describeOffset(stepMs)}
            onPress={() => onChangeOffset(offsetMs + stepMs)}
            style={styles.step}
          >
            <AppText variant="value" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(stepMs < 0 ? 'editor.shift.earlierStep' : 'editor.shift.laterStep', {
                seconds: Math.abs(stepMs) / 1000,
              })}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button
        label={t('editor.shift.apply')}
        isDisabled={offsetMs === 0 || shift.sentences.length === 0}
        onPress={() => void applyShift()}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  summary: { minHeight: 72, justifyContent: 'center', gap: 2 },
  offset: { fontSize: 26, lineHeight: 34 },
  steps: { flexDirection: 'row', gap: 6 },
  step: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceMuted,
  },
}));
