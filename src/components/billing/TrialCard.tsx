import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TRIAL_DAY_COUNT } from '../../domain/entitlement/entitlement';
import { useAppStore } from '../../hooks/useStores';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PurchaseNotice } from './PurchaseNotice';
import { RestoreButton } from './RestoreButton';

const DAY_INDICES = Array.from({ length: TRIAL_DAY_COUNT }, (_, dayIndex) => dayIndex);

/** The trial's status with Buy and Restore. `remainingDayCount` is 0 after the trial. */
export function TrialCard({ remainingDayCount }: { remainingDayCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { price, operation, loadPrice, buyUnlock } = useAppStore('purchase', (state) => state);
  useFocusEffect(useCallback(() => void loadPrice(), [loadPrice]));
  const hasEnded = remainingDayCount === 0;

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.row}>
        <View>
          <AppText variant="overline" color="accentText">
            {t('billing.trialLabel')}
          </AppText>
          <AppText variant="cardTitle">
            {hasEnded
              ? t('billing.trialEnded')
              : t('billing.daysLeft', { count: remainingDayCount })}
          </AppText>
        </View>
        <Button
          label={
            price.status === 'ready'
              ? t('billing.buyShort', { price: price.text })
              : t('billing.buy')
          }
          size="small"
          isLoading={operation === 'buying'}
          isDisabled={operation === 'restoring'}
          style={styles.buyButton}
          onPress={() => void buyUnlock()}
        />
      </View>
      {hasEnded ? (
        <AppText variant="caption">{t('billing.trialEndedDetail')}</AppText>
      ) : (
        <View aria-hidden style={styles.days}>
          {DAY_INDICES.map((dayIndex) => (
            <View
              key={dayIndex}
              style={[
                styles.day,
                dayIndex >= TRIAL_DAY_COUNT - remainingDayCount && styles.remainingDay,
              ]}
            />
          ))}
        </View>
      )}
      <PurchaseNotice />
      <View style={[styles.row, styles.footer]}>
        <AppText variant="caption" color="textSecondary" style={styles.terms}>
          {t('billing.payOnce')}
        </AppText>
        <RestoreButton />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 11, paddingHorizontal: 16, paddingTop: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  buyButton: { minWidth: 112 },
  days: { flexDirection: 'row', gap: 4 },
  day: { flex: 1, height: 5, borderRadius: 2.5, backgroundColor: colors.surfaceMuted },
  remainingDay: { backgroundColor: colors.accent },
  footer: { marginTop: -10, marginRight: -9 },
  terms: { flex: 1, minWidth: 110, paddingVertical: 6 },
}));
