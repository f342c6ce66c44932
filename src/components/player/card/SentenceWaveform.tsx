import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeRange } from '../../../domain/segmentation/types';
import { usePlaybackPosition } from '../../../hooks/usePlaybackPosition';
import { useAppStore } from '../../../hooks/useStores';
import { ProgressWaveform } from '../../ui/ProgressWaveform';
import { CountdownRing } from '../CountdownRing';

const MIN_STACKED_HEIGHT = 150;

interface SentenceWaveformProps {
  range: TimeRange;
  height: number;
}

function SentenceWaveform({ range, height }: SentenceWaveformProps): ReactElement {
  const waveform = useAppStore('playback', (state) => state.waveform);
  const positionMs = usePlaybackPosition();
  return (
    <ProgressWaveform waveform={waveform} range={range} positionMs={positionMs} height={height} />
  );
}

/** The waveform under a text, which makes room for the countdown beside it. */
export function InlineWaveform({ range, height }: SentenceWaveformProps): ReactElement {
  const phase = useAppStore('playback', (state) => state.phase);
  const isCountingDown = phase.kind === 'countdown';
  return (
    <View style={[styles.row, { height }]}>
      {isCountingDown && <CountdownRing countdown={phase} size={height} />}
      <View style={styles.waveform}>
        <SentenceWaveform range={range} height={height * (isCountingDown ? 0.74 : 0.94)} />
      </View>
    </View>
  );
}

/** The artwork of a sentence without text, within `height`. */
export function LargeWaveform({ range, height }: SentenceWaveformProps): ReactElement {
  const phase = useAppStore('playback', (state) => state.phase);
  if (height < MIN_STACKED_HEIGHT)
    return <InlineWaveform range={range} height={Math.min(78, height)} />;

  const isCountingDown = phase.kind === 'countdown';
  const waveformHeight = isCountingDown ? Math.min(62, height * 0.24) : Math.min(150, height * 0.6);
  return (
    <View style={[styles.column, { gap: Math.min(24, height * 0.08) }]}>
      {isCountingDown && (
        <View style={styles.ring}>
          <CountdownRing countdown={phase} size={Math.min(146, height * 0.6)} />
        </View>
      )}
      <SentenceWaveform range={range} height={waveformHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 18, pointerEvents: 'none' },
  waveform: { flex: 1 },
  column: { pointerEvents: 'none' },
  ring: { alignItems: 'center' },
});
