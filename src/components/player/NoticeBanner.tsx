import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface NoticeBannerProps {
  icon: LucideIcon;
  message: string;
  actionLabel: string;
  onAction: () => void;
  onDismiss?: () => void;
}

export function NoticeBanner({
  icon,
  message,
  actionLabel,
  onAction,
  onDismiss,
}: NoticeBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Touchable onPress={onAction} style={[styles.action, !onDismiss && styles.lastAction]}>
        <Icon icon={icon} size={18} color="accentText" />
        <AppText
          variant="caption"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.message}
        >
          {message}{' '}
          <AppText
            variant="buttonSmall"
            color="accentText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {actionLabel}
          </AppText>
        </AppText>
      </Touchable>
      {onDismiss && (
        <IconButton
          icon={X}
          variant="plain"
          size={MIN_TOUCH_SIZE}
          iconSize={17}
          label={t('player.notices.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.accentContainer,
  },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  lastAction: { paddingRight: 14 },
  message: { flex: 1 },
}));
