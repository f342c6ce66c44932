import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const CHIP_HEIGHT = 40;

interface SettingChipProps {
  icon: LucideIcon;
  name: string;
  valueText: string;
  /** False dims a value that has no effect at the moment. */
  isInEffect: boolean;
  onPress: () => void;
}

/** Shows one practice setting and opens its sheet. */
export function SettingChip({
  icon,
  name,
  valueText,
  isInEffect,
  onPress,
}: SettingChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('player.settingValue', { name, value: valueText })}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon icon={icon} size={15} color="textSecondary" />
      <AppText
        variant="value"
        color={isInEffect ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    height: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 7,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  value: { flexShrink: 1 },
}));
