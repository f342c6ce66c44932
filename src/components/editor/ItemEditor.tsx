import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { shiftSentences } from '../../domain/editor/shiftSentences';
import type { Sentence } from '../../domain/segmentation/types';
import { useAppStore, useStores } from '../../hooks/useStores';
import { SCREEN_PADDING } from '../../theme/metrics';
import { clamp } from '../../utils/clamp';
import { BoundaryToolbar } from './BoundaryToolbar';
import { DetectionCard } from './DetectionCard';
import { EditHeader } from './EditHeader';
import { EditMenuSheet } from './EditMenuSheet';
import { SentenceListCard } from './SentenceListCard';
import { SentenceTextSheet } from './SentenceTextSheet';
import { ShiftCard } from './ShiftCard';
import { WaveformCard } from './WaveformCard';

const WAVEFORM_HEIGHT_FRACTION = 0.245;
const MIN_WAVEFORM_HEIGHT = 160;
const MAX_WAVEFORM_HEIGHT = 280;

type OpenSheet = { kind: 'menu' } | { kind: 'text'; sentence: Sentence; index: number };

/** The content of Edit for one item. It scrolls as a whole only when large text needs the room. */
export function ItemEditor({ itemId }: { itemId: string }): ReactElement {
  const { paywall, playback, segmentation } = useStores();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sentences = useAppStore('segmentation', (state) => state.sentences);
  // The periodic save of the position replaces the item, and must not render the screen.
  const { title, durationMs, segSource, ...savedSettings } = useAppStore(
    'library',
    useShallow(({ items }) => ({
      title: items[itemId]?.title,
      durationMs: items[itemId]?.durationMs ?? 0,
      segSource: items[itemId]?.segSource,
      sensitivity: items[itemId]?.sensitivity,
      minPauseMs: items[itemId]?.minPauseMs,
    })),
  );
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const [shiftOffsetMs, setShiftOffsetMs] = useState<number | null>(null);
  const shift = useMemo(
    () => (shiftOffsetMs === null ? null : shiftSentences(sentences, shiftOffsetMs, durationMs)),
    [shiftOffsetMs, sentences, durationMs],
  );

  // Both ask for access before the learner prepares a change that could not be saved.
  async function openShiftCard(): Promise<void> {
    if (await paywall.getState().requestFullAccess('editing')) setShiftOffsetMs(0);
  }
  const openTextSheet = useCallback(
    async (index: number) => {
      const sentence = segmentation.getState().sentences[index];
      if (!(await paywall.getState().requestFullAccess('editing'))) return;
      playback.getState().pausePlayback();
      setSheet({ kind: 'text', sentence, index });
    },
    [paywall, playback, segmentation],
  );

  return (
    <>
      <EditHeader segSource={segSource} onOpenMenu={() => setSheet({ kind: 'menu' })} />
      <ScrollView
        testID="edit-content"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 12) }]}
      >
        <WaveformCard
          itemId={itemId}
          durationMs={durationMs}
          shiftedSentences={shift?.sentences ?? null}
          height={Math.round(
            clamp(
              windowHeight * WAVEFORM_HEIGHT_FRACTION,
              MIN_WAVEFORM_HEIGHT,
              MAX_WAVEFORM_HEIGHT,
            ),
          )}
        />
        <BoundaryToolbar durationMs={durationMs} />
        {shift === null ? (
          <DetectionCard savedSettings={savedSettings} />
        ) : (
          <ShiftCard
            offsetMs={shiftOffsetMs ?? 0}
            shift={shift}
            onChangeOffset={setShiftOffsetMs}
            onClose={() => setShiftOffsetMs(null)}
          />
        )}
        <SentenceListCard itemId={itemId} onEditText={openTextSheet} />
      </ScrollView>
      {sheet?.kind === 'menu' && (
        <EditMenuSheet
          title={title}
          onOpenShift={() => void openShiftCard()}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'text' && (
        <SentenceTextSheet sentence={sheet.sentence} index={sheet.index} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING },
});
