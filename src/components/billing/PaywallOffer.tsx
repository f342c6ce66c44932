import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import type { PaywallReason } from '../../stores/billing/paywallStore';
import { EDGE_HEIGHT, RADII } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { PurchaseNotice } from './PurchaseNotice';
import { RestoreButton } from './RestoreButton';

/** Below this window height the emblem is left out, so that the sheet does not scroll. */
const EMBLEM_MIN_WINDOW_HEIGHT = 700;

const BENEFITS = [
  { key: 'playback', icon: InfinityIcon },
  { key: 'editing', icon: Scissors },
  { key: 'subtitles', icon: Captions },
  { key: 'offline', icon: WifiOff },
] as const;

interface PaywallOfferProps {
  reason: PaywallReason;
  onDecline: () => void;
}

export function PaywallOffer({ reason, onDecline }: PaywallOfferProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasEmblem = useWindowDimensions().height >= EMBLEM_MIN_WINDOW_HEIGHT;
  const { price, operation, loadPrice, buyUnlock } = useAppStore('purchase', (state) => state);
  useEffect(() => void loadPrice(), [loadPrice]);

  return (
    <>
      {hasEmblem && (
        <View style={styles.emblem}>
          <Icon icon={AudioLines} size={34} color="onAccent" />
        </View>
      )}
      <View style={styles.headings}>
        <AppText variant="overline" color="accentText" isCentered>
          {t(`billing.reasons.${reason}`)}
        </AppText>
        <AppText variant="sheetTitle" role="heading" isCentered style={styles.headline}>
          {t('billing.headline')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('billing.subheadline')}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={styles.benefit}>
            <IconTile icon={icon} size={34} />
            <AppText variant="bodyStrong" style={styles.benefitLabel}>
              {t(`billing.benefits.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      <PurchaseNotice />
      <View>
        <Button
          label={
            price.status === 'ready' ? t('billing.buyFor', { price: price.text }) : t('billing.buy')
          }
          isLoading={operation === 'buying' || price.status === 'loading'}
          isDisabled={operation === 'restoring'}
          onPress={() => void buyUnlock()}
        />
        <View style={styles.links}>
          <RestoreButton />
          <Button label={t('billing.notNow')} variant="quiet" size="small" onPress={onDecline} />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  emblem: {
    alignSelf: 'center',
    width: 64,
    height: 64,
    marginBottom: EDGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card + 2,
    backgroundColor: colors.accent,
    boxShadow: `0 ${EDGE_HEIGHT}px 0 ${colors.accentShadow}`,
  },
  headings: { gap: 5 },
  headline: { fontSize: 28, lineHeight: 36 },
  benefits: { gap: 13, paddingHorizontal: 8, paddingVertical: 6 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  benefitLabel: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, marginTop: 8 },
}));
