import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import type { ColorName } from '../../../theme/colors';
import { AnimatedLabel } from './AnimatedLabel';
import {
  layOutNumberLabels,
  NUMBER_LABEL_COUNT,
  type BoundarySelection,
  type NumberLabel,
  type SentenceEdges,
} from './markerLayout';
import type { Projection } from './projection';

const SLOT_INDEXES = Array.from({ length: NUMBER_LABEL_COUNT }, (_, index) => index);

interface NumberSlotProps {
  labels: DerivedValue<NumberLabel[]>;
  slotIndex: number;
  color: ColorName;
}

function NumberSlot({ labels, slotIndex, color }: NumberSlotProps): ReactElement {
  const x = useDerivedValue(() => labels.get().at(slotIndex)?.x ?? 0);
  const text = useDerivedValue(() => labels.get().at(slotIndex)?.text ?? '');
  const positionStyle = useAnimatedStyle(() => ({
    opacity: text.get() === '' ? 0 : 1,
    transform: [{ translateX: x.get() }],
  }));
  return (
    <Animated.View style={[styles.slot, positionStyle]}>
      <AnimatedLabel text={text} color={color} style={styles.number} />
    </Animated.View>
  );
}

interface SentenceNumbersProps {
  edges: SentenceEdges;
  projection: DerivedValue<Projection>;
  selection: DerivedValue<BoundarySelection | null>;
  color: ColorName;
}

/** A fixed pool of labels that the UI thread assigns to the visible sentences. */
export function SentenceNumbers({
  edges,
  projection,
  selection,
  color,
}: SentenceNumbersProps): ReactElement {
  const labels = useDerivedValue(() =>
    layOutNumberLabels(edges, projection.get(), selection.get()),
  );
  return (
    <View aria-hidden style={styles.layer}>
      {SLOT_INDEXES.map((slotIndex) => (
        <NumberSlot key={slotIndex} labels={labels} slotIndex={slotIndex} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 5, left: 0, pointerEvents: 'none' },
  slot: { position: 'absolute' },
  number: { width: 44 },
});
