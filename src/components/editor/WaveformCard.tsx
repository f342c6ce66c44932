import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sentence } from '../../domain/segmentation/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppStore } from '../../hooks/useStores';
import { selectPreviewSentences } from '../../stores/editor/detectionStore';
import { Card } from '../ui/Card';
import { AnalysisPanel } from './AnalysisPanel';
import { WaveformView } from './waveform/WaveformView';

interface WaveformCardProps {
  itemId: string;
  durationMs: number;
  /** The sentences that the pending shift would give. */
  shiftedSentences: Sentence[] | null;
  height: number;
}

export function WaveformCard({
  itemId,
  durationMs,
  shiftedSentences,
  height,
}: WaveformCardProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const waveform = useAppStore('segmentation', (state) => state.waveform);
  const detectedSentences = useAppStore('detection', selectPreviewSentences);

  return (
    <Card style={styles.card}>
      <View onLayout={onLayout} style={{ minHeight: height }}>
        {waveform === null && <AnalysisPanel itemId={itemId} />}
        {waveform !== null && width > 0 && (
          <WaveformView
            waveform={waveform}
            durationMs={durationMs}
            previewSentences={shiftedSentences ?? detectedSentences}
            width={width}
            height={height}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
