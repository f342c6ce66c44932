import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { getBoundaryLimits } from '../../../domain/editor/boundaries';
import type { Sentence, Waveform } from '../../../domain/segmentation/types';
import { usePlaybackPosition } from '../../../hooks/usePlaybackPosition';
import { useAppStore, useStores } from '../../../hooks/useStores';
import { useCurrentSentenceIndex } from '../useCurrentSentenceIndex';
import { createAdjustableProps } from '../../ui/adjustableProps';
import { BoundaryHandle } from './BoundaryHandle';
import { CursorLine } from './CursorLine';
import { createSentenceEdges } from './markerLayout';
import { SentenceNumbers } from './SentenceNumbers';
import { TIME_LABELS_HEIGHT, TimeLabels } from './TimeLabels';
import { useDetailGesture } from './useDetailGesture';
import { useViewport } from './useViewport';
import { WaveformDrawing } from './WaveformDrawing';
import { OVERVIEW_HEIGHT, WaveformOverview } from './WaveformOverview';

interface WaveformViewProps {
  waveform: Waveform;
  durationMs: number;
  /** The sentences that a pending change would give. */
  previewSentences: Sentence[] | null;
  width: number;
  height: number;
}

/** The overview, the detail view and their times. Pans, zooms and playback render no component. */
export function WaveformView({
  waveform,
  durationMs,
  previewSentences,
  width,
  height,
}: WaveformViewProps): ReactElement {
  const { t } = useTranslation();
  const { editor, playback } = useStores();
  const { seekWithSnap, selectNextBoundary, moveSelectedBoundary } = editor.getState();
  const sentences = useAppStore('segmentation', (state) => state.sentences);
  const boundaryMs = useAppStore('revisions', (state) => state.selectedBoundaryMs);
  const isPlaying = useAppStore('playback', (state) => state.isRunning);
  const currentIndex = useCurrentSentenceIndex();
  const edges = useMemo(() => createSentenceEdges(sentences), [sentences]);
  const previewEdges = useMemo(
    () => createSentenceEdges(previewSentences ?? []),
    [previewSentences],
  );

  const positionMs = usePlaybackPosition();
  const dragMs = useSharedValue<number | null>(null);
  const cursorMs = useDerivedValue(() => dragMs.get() ?? boundaryMs ?? positionMs.get());
  const selection = useDerivedValue(() =>
    boundaryMs === null ? null : { storedMs: boundaryMs, drawnMs: dragMs.get() ?? boundaryMs },
  );
  const initialCursorMs = playback.getState().getPosition().positionMs;
  const viewport = useViewport({ cursorMs, initialCursorMs, durationMs, width, isPlaying });
  const gesture = useDetailGesture(viewport, durationMs, seekWithSnap);

  const { projection } = viewport;
  const isPreviewing = previewSentences !== null;
  const detailHeight = height - OVERVIEW_HEIGHT - TIME_LABELS_HEIGHT;
  const valueText =
    currentIndex < 0
      ? t('editor.summary.unsegmented')
      : t('editor.waveform.value', { number: currentIndex + 1, total: sentences.length });

  return (
    <>
      <WaveformOverview
        waveform={waveform}
        durationMs={durationMs}
        viewport={viewport}
        width={width}
        onSeek={seekWithSnap}
      />
      <GestureDetector gesture={gesture}>
        <View style={styles.detail}>
          <View
            {...createAdjustableProps(t('editor.waveform.label'), valueText, selectNextBoundary)}
            accessibilityHint={t('editor.waveform.hint')}
          >
            <WaveformDrawing
              waveform={waveform}
              edges={edges}
              previewEdges={previewEdges}
              currentSentence={isPreviewing ? null : (sentences[currentIndex] ?? null)}
              selection={selection}
              projection={projection}
              isPreviewing={isPreviewing}
              width={width}
              height={detailHeight}
            />
          </View>
          <SentenceNumbers
            edges={isPreviewing ? previewEdges : edges}
            projection={projection}
            selection={selection}
            color={isPreviewing ? 'accentText' : 'textSecondary'}
          />
          {boundaryMs === null ? (
            <CursorLine cursorMs={cursorMs} projection={projection} />
          ) : (
            <BoundaryHandle
              boundaryMs={boundaryMs}
              limits={getBoundaryLimits(sentences, boundaryMs, durationMs)}
              dragMs={dragMs}
              projection={projection}
              onMove={moveSelectedBoundary}
            />
          )}
        </View>
      </GestureDetector>
      <TimeLabels cursorMs={cursorMs} projection={projection} durationMs={durationMs} />
    </>
  );
}

const styles = StyleSheet.create({ detail: { overflow: 'hidden' } });
