import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { SCREEN_PADDING } from '../../theme/metrics';
import { AccessCard } from '../billing/AccessCard';
import { AppGroup } from '../settings/AppGroup';
import { HandsFreeGroup } from '../settings/HandsFreeGroup';
import { PracticeDefaultsGroup } from '../settings/PracticeDefaultsGroup';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { contentInset } = useTabBarLayout();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}>
        <AccessCard />
        <PracticeDefaultsGroup />
        <HandsFreeGroup />
        <AppGroup />
        <View style={styles.privacyNote}>
          <Icon icon={ShieldCheck} color="success" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
            {t('settings.privacyNote')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingHorizontal: SCREEN_PADDING },
  privacyNote: { flexDirection: 'row', gap: 9, paddingHorizontal: 4 },
  privacyText: { flex: 1 },
});
