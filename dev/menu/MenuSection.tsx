import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Touchable } from '../../src/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../src/theme/metrics';
import { createStyleHook } from '../../src/theme/theme';

interface MenuAction {
  label: string;
  isSelected?: boolean;
  onPress: () => unknown;
}

interface MenuSectionProps {
  title: string;
  status?: string;
  actions: MenuAction[];
}

export function MenuSection({ title, status, actions }: MenuSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="buttonSmall">{title}</AppText>
      {status !== undefined && (
        <AppText variant="metadata" color="textSecondary">
          {status}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map(({ label, isSelected, onPress }) => (
          <Touchable
            key={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.action, isSelected && styles.selectedAction]}
          >
            <AppText variant="buttonSmall" color={isSelected ? 'accentText' : 'textSecondary'}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.chip,
    backgroundColor: colors.surfaceMuted,
  },
  selectedAction: { backgroundColor: colors.accentContainer },
}));
