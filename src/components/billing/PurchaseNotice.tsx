import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** States a pending purchase, an empty restore or a missing price. */
export function PurchaseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = useAppStore(
    'purchase',
    (state) => state.notice ?? (state.price.status === 'unavailable' ? 'priceUnavailable' : null),
  );
  if (notice === null) return null;

  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon icon={notice === 'pending' ? Hourglass : Info} size={17} color="accentText" />
      <AppText variant="caption" style={styles.message}>
        {t(`billing.${notice}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.chip,
    backgroundColor: colors.accentContainer,
  },
  message: { flex: 1 },
}));
