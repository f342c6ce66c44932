import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.label}
            disabled={segment.isDisabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {segment.icon && <Icon icon={segment.icon} size={17} color={color} />}
            <AppText
              variant={segment.icon ? 'tabLabel' : 'buttonSmall'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.chip + TRACK_PADDING,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 7,
    borderRadius: RADII.chip,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 1px 3px ${colors.dropShadow}`,
  },
}));
