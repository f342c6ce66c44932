import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { usePlaybackPosition } from '../../../hooks/usePlaybackPosition';
import { useAppStore } from '../../../hooks/useStores';
import { clamp } from '../../../utils/clamp';
import { formatTime } from '../../../utils/format';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { SliderTrack } from '../../ui/SliderTrack';
import { useElapsedMs, usePlaybackActions } from '../usePlayback';

const SCREEN_READER_STEP_MS = 10_000;

function TimeLabel({ timeMs }: { timeMs: number }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="metadata"
      color="textSecondary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {formatTime(timeMs)}
    </AppText>
  );
}

/** The progress bar. `isInline` puts the times beside it instead of under it. */
export function SeekBar({ isInline = false }: { isInline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const durationMs = useAppStore('playback', (state) => state.durationMs);
  const isReady = useAppStore('playback', (state) => state.loadStatus === 'ready');
  const { seekToPosition } = usePlaybackActions();
  const positionMs = usePlaybackPosition();
  const elapsedMs = useElapsedMs();
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const fraction = useDerivedValue(() => clamp(positionMs.get() / Math.max(1, durationMs), 0, 1));

  function seekTo(targetMs: number): void {
    setDraggedMs(null);
    seekToPosition(Math.round(clamp(targetMs, 0, durationMs)));
  }

  const elapsedLabel = <TimeLabel timeMs={draggedMs ?? elapsedMs} />;
  const durationLabel = <TimeLabel timeMs={durationMs} />;
  const track = (
    <SliderTrack
      label={t('player.transport.position')}
      valueText={t('player.transport.positionValue', {
        position: formatTime(elapsedMs),
        duration: formatTime(durationMs),
      })}
      fraction={fraction}
      isDisabled={!isReady}
      onDrag={(dragFraction) => setDraggedMs(dragFraction * durationMs)}
      onRelease={(releasedFraction) => seekTo(releasedFraction * durationMs)}
      onStep={(direction) => seekTo(elapsedMs + direction * SCREEN_READER_STEP_MS)}
    />
  );

  return isInline ? (
    <View style={styles.inlineRow}>
      {elapsedLabel}
      <View style={styles.inlineTrack}>{track}</View>
      {durationLabel}
    </View>
  ) : (
    <View>
      {track}
      <View style={styles.labels}>
        {elapsedLabel}
        {durationLabel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  inlineTrack: { flex: 1 },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -9,
    pointerEvents: 'none',
  },
});
