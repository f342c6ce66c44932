import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: LucideIcon;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** One action or choice in a sheet. */
export function OptionRow({
  label,
  onPress,
  description,
  icon,
  isSelected,
  isDestructive,
  isDisabled,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} size={36} tone={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'textPrimary'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 7 },
  texts: { flex: 1 },
});
