import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TOUCH_STYLES } from './touchStyles';

/** The height of two lines of text, so that the card hardly moves when they appear. */
const FULL_HEIGHT = 76;

interface RevealTextButtonProps {
  maxHeight: number;
  onPress: () => void;
}

/** Stands where hidden text would be. */
export function RevealTextButton({ maxHeight, onPress }: RevealTextButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        { height: Math.min(FULL_HEIGHT, maxHeight) },
        TOUCH_STYLES.childrenOnly,
      ]}
    >
      <Touchable onPress={onPress} style={styles.button}>
        <Icon icon={Eye} size={17} color="textSecondary" />
        <AppText
          variant="buttonSmall"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('player.revealText')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Only the button takes touches, so that a swipe can still start on the frame.
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  button: {
    height: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    borderRadius: RADII.card,
  },
}));
