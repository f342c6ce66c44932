import { useMemo, type ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { TimeRange, Waveform } from '../../../domain/segmentation/types';
import { useColors } from '../../../theme/theme';
import { BAR_WIDTH, buildBarPaths, computeReferencePeak } from './barPaths';
import {
  buildMarkerPath,
  buildRangePath,
  getDrawnTime,
  type BoundarySelection,
  type SentenceEdges,
} from './markerLayout';
import type { Projection } from './projection';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const BAR_PROPS = { fill: 'none', strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;

interface WaveformDrawingProps {
  waveform: Waveform;
  edges: SentenceEdges;
  /** The edges that a pending change would give; empty when none is previewed. */
  previewEdges: SentenceEdges;
  currentSentence: TimeRange | null;
  selection: DerivedValue<BoundarySelection | null>;
  projection: DerivedValue<Projection>;
  isPreviewing: boolean;
  width: number;
  height: number;
}

/**
 * The bars and markers of the visible window. The SVG is only as large as the view, because Android
 * draws it into one bitmap, and the UI thread rewrites its paths as the window moves.
 */
export function WaveformDrawing({
  waveform,
  edges,
  previewEdges,
  currentSentence,
  selection,
  projection,
  isPreviewing,
  width,
  height,
}: WaveformDrawingProps): ReactElement {
  const colors = useColors();
  const referencePeak = useMemo(() => computeReferencePeak(waveform), [waveform]);
  const highlightedRange = useDerivedValue(
    () =>
      currentSentence && {
        startMs: getDrawnTime(currentSentence.startMs, selection.get()),
        endMs: getDrawnTime(currentSentence.endMs, selection.get()),
      },
  );
  const barPaths = useDerivedValue(() =>
    buildBarPaths(waveform, projection.get(), {
      height,
      referencePeak,
      highlightedRange: highlightedRange.get(),
    }),
  );

  const rangeProps = useAnimatedProps(() => ({
    d: buildRangePath(highlightedRange.get(), projection.get(), height),
  }));
  const plainBarProps = useAnimatedProps(() => ({ d: barPaths.get().plainPath }));
  const highlightedBarProps = useAnimatedProps(() => ({ d: barPaths.get().highlightedPath }));
  const markerProps = useAnimatedProps(() => ({
    d: buildMarkerPath(edges, projection.get(), height, selection.get()?.storedMs ?? null),
  }));
  const previewMarkerProps = useAnimatedProps(() => ({
    d: buildMarkerPath(previewEdges, projection.get(), height, null),
  }));

  return (
    <Svg width={width} height={height}>
      <AnimatedPath animatedProps={rangeProps} fill={colors.accentContainer} />
      <AnimatedPath animatedProps={plainBarProps} stroke={colors.waveformInactive} {...BAR_PROPS} />
      <AnimatedPath animatedProps={highlightedBarProps} stroke={colors.accent} {...BAR_PROPS} />
      <AnimatedPath
        animatedProps={markerProps}
        fill="none"
        stroke={colors.textSecondary}
        strokeOpacity={isPreviewing ? 0.2 : 0.75}
        strokeWidth={1.25}
      />
      <AnimatedPath
        animatedProps={previewMarkerProps}
        fill="none"
        stroke={colors.accentText}
        strokeDasharray={[5, 4]}
        strokeWidth={2}
      />
    </Svg>
  );
}
