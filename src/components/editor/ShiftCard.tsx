import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftResult } from '../../domain/editor/shiftSentences';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

const STEPS_MS = [-10_000, -1000, -100, 100, 1000, 10_000];

interface ShiftCardProps {
  offsetMs: number;
  /** What `offsetMs` would give. */
  shift: ShiftResult;
  onChangeOffset: (offsetMs: number) => void;
  onClose: () => void;
}

/** Replaces the detection card, so that the waveform, which previews the shift, stays usable. */
export function ShiftCard({
  offsetMs,
  shift,
  onChangeOffset,
  onClose,
}: ShiftCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor } = useStores();
  const isLossy = shift.removedCount > 0 || shift.trimmedCount > 0;
  useBackHandler(onClose);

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
    if (await editor.getState().shiftTimings(offsetMs)) onClose();
  }

  return (
    <Card isHighlighted style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText variant="buttonSmall" role="heading" style={styles.title}>
            {t('editor.shift.title')}
          </AppText>
          <AppText variant="value" color="accentText">
            {describeOffset(offsetMs)}
          </AppText>
        </View>
        <AppText variant="caption" color={isLossy ? 'danger' : 'textSecondary'} style={styles.hint}>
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
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="outline"
          size="small"
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={t('editor.shift.apply')}
          variant="tonal"
          size="small"
          isDisabled={offsetMs === 0 || shift.sentences.length === 0}
          onPress={() => void applyShift()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 12, gap: 8 },
  summary: { gap: 2, paddingHorizontal: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  hint: { fontSize: 11.5, lineHeight: 15 },
  steps: { flexDirection: 'row', gap: 5 },
  step: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceMuted,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
}));
