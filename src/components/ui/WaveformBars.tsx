import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';

/** The stroke's share of the distance between two bars. */
const BAR_WIDTH_RATIO = 0.58;

interface WaveformBarsProps {
  /** Bar heights in 0..1, spread evenly over `width`. */
  levels: number[];
  width: number;
  height: number;
  color: ColorName;
}

/** Rounded, vertically centered bars, drawn as a single path. */
export const WaveformBars = memo(function WaveformBars({
  levels,
  width,
  height,
  color,
}: WaveformBarsProps): ReactElement {
  const colors = useColors();
  const barPitch = width / Math.max(1, levels.length);
  const barWidth = barPitch * BAR_WIDTH_RATIO;
  const commands = levels.map((level, barIndex) => {
    const length = Math.max(0.1, level * (height - barWidth));
    const x = (barIndex + 0.5) * barPitch;
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });

  return (
    <Svg width={width} height={height}>
      <Path
        d={commands.join('')}
        stroke={colors[color]}
        strokeWidth={barWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
});
