import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { EDGE_HEIGHT, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

interface CardProps extends ViewProps {
  /** Draws the border and the edge in the accent color. */
  isHighlighted?: boolean;
  isRaised?: boolean;
}

export function Card({ isHighlighted, isRaised, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const edgeColor = isHighlighted ? colors.accentShadow : colors.surfaceShadow;
  return (
    <View
      style={[
        {
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: isHighlighted ? colors.accent : colors.border,
          backgroundColor: colors.surface,
        },
        isRaised && { boxShadow: `0 ${EDGE_HEIGHT}px 0 ${edgeColor}`, marginBottom: EDGE_HEIGHT },
        style,
      ]}
      {...viewProps}
    />
  );
}
