import Download from 'lucide-react-native/icons/download';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FREE_PLAYBACK_MS, TRIAL_DAY_COUNT } from '../../domain/entitlement/entitlement';
import { useAppStore } from '../../hooks/useStores';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { SCREEN_PADDING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { CardStackDrawing } from './CardStackDrawing';

/** Below this window height the drawing and the gaps shrink, so that nothing needs scrolling. */
const COMPACT_HEIGHT = 740;

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const { contentInset } = useTabBarLayout();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const importPickedFiles = useAppStore('fileImport', (state) => state.importPickedFiles);
  const linkDirectory = useAppStore('links', (state) => state.linkDirectory);
  const accessKind = useAppStore('entitlement', (state) => state.accessStatus.kind);

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { gap: isCompact ? 18 : 26, paddingBottom: contentInset },
      ]}
    >
      <CardStackDrawing isCompact={isCompact} />
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'cardTitle' : 'sheetTitle'}
          role="heading"
          isCentered
          style={!isCompact && styles.title}
        >
          {t('library.empty.title')}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" isCentered>
          {t('library.empty.message')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          icon={Download}
          label={t('library.import')}
          onPress={() => void importPickedFiles()}
        />
        <Button
          variant="secondary"
          icon={FolderSymlink}
          label={t('library.linkFolder')}
          onPress={() => void linkDirectory()}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.privacy}>
          <Icon icon={ShieldCheck} size={15} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
            {t('library.empty.privacy')}
          </AppText>
        </View>
        {accessKind !== 'unlocked' && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(accessKind === 'trial' ? 'library.empty.trial' : 'library.empty.trialEnded', {
              dayCount: TRIAL_DAY_COUNT,
              secondCount: FREE_PLAYBACK_MS / 1000,
            })}
          </AppText>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  texts: { maxWidth: 324, alignItems: 'center', gap: 8 },
  title: { maxWidth: 256 },
  buttons: { width: '100%', maxWidth: 322, gap: 10 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
