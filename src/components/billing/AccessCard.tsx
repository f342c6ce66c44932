import { useFocusEffect } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { TrialCard } from './TrialCard';

/** The trial or unlock status. */
export function AccessCard(): ReactElement {
  const { t } = useTranslation();
  const { accessStatus, refreshAccessStatus } = useAppStore('entitlement', (state) => state);
  useFocusEffect(refreshAccessStatus);

  if (accessStatus.kind === 'expired') return <TrialCard remainingDayCount={0} />;
  if (accessStatus.kind === 'trial') {
    return <TrialCard remainingDayCount={accessStatus.remainingDayCount} />;
  }
  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="overline" color="accentText">
          {t('billing.unlockedLabel')}
        </AppText>
        <AppText variant="cardTitle">{t('billing.unlockedTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('billing.unlockedDetail')}
        </AppText>
      </View>
      <IconTile icon={BadgeCheck} tone="success" size={46} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  texts: { flex: 1, gap: 1 },
});
