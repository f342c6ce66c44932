import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Card } from '../ui/Card';
import { WaveformBars } from '../ui/WaveformBars';

const BAR_PITCH = 5.2;
/** Three sentences and the pauses between them. The middle one is playing. */
const SENTENCES = [
  {
    color: 'waveformInactive',
    levels: [0.1, 0.42, 0.6, 0.74, 0.72, 0.82, 0.6, 0.58, 0.3, 0.72, 0.56, 1, 0.42, 0],
  },
  {
    color: 'accent',
    levels: [0, 0.03, 0.46, 0.84, 0.94, 0.92, 0.68, 0.58, 0.38, 0.8, 0.66, 0.58, 0],
  },
  {
    color: 'waveformInactive',
    levels: [0, 0.08, 0.5, 0.68, 0.68, 0.72, 0.62, 0.58, 0.42, 0.4, 0.22, 0.5, 0.38],
  },
] as const satisfies { color: string; levels: number[] }[];

/** A sentence card on top of its stack. */
export function CardStackDrawing({ isCompact }: { isCompact: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={[styles.card, styles.backCard]} />
      <Card style={[styles.card, styles.middleCard]} />
      <Card style={[styles.card, styles.frontCard, { paddingVertical: isCompact ? 12 : 27 }]}>
        {SENTENCES.map(({ color, levels }, sentenceIndex) => (
          <WaveformBars
            key={sentenceIndex}
            levels={levels}
            color={color}
            width={levels.length * BAR_PITCH}
            height={isCompact ? 44 : 58}
          />
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stack: { width: 250, alignSelf: 'center', paddingTop: 18 },
  card: { borderRadius: RADII.sentenceCard - 4 },
  backCard: { position: 'absolute', top: 0, left: 28, right: 28, height: 60, opacity: 0.45 },
  middleCard: { position: 'absolute', top: 9, left: 14, right: 14, height: 60, opacity: 0.75 },
  frontCard: {
    flexDirection: 'row',
    justifyContent: 'center',
    boxShadow: `0 10px 22px ${colors.dropShadow}`,
  },
}));
