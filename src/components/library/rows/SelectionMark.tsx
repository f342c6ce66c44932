import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../../theme/theme';
import { Icon } from '../../ui/Icon';

/** The drawing of a checkbox. The row around it carries the role. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={15} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  mark: {
    width: 22,
    height: 22,
    marginLeft: 2,
    marginRight: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
