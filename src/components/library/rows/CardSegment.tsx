import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EDGE_HEIGHT, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';

export const CARD_GAP = 10;

const INDENT_WIDTH = 16;
/** Deeper levels share one indent, which leaves room for the title. */
const MAX_INDENT_LEVEL = 4;

export function getIndentWidth(level: number): number {
  return Math.min(Math.max(0, level), MAX_INDENT_LEVEL) * INDENT_WIDTH;
}

export interface SegmentPosition {
  /** As in `LibraryRow`. A top-level folder and its content are both flush with the card. */
  depth: number;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, so that a virtualized list can draw a card of any length. */
export function CardSegment({
  depth,
  isFirst,
  isLast,
  children,
}: SegmentPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="library-row"
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { paddingLeft: getIndentWidth(depth - 1) },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: CARD_GAP + EDGE_HEIGHT,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colors.surfaceShadow}`,
  },
}));
