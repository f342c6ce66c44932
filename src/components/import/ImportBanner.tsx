import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { RADII, SCREEN_PADDING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { CARD_GAP } from '../library/rows/CardSegment';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { useImportSummary } from './useImportSummary';

/** The way back to the Import sheet while an import runs or its results need review. */
export function ImportBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, totalCount, doneCount, reviewCount } = useImportSummary();
  const isSheetOpen = useAppStore('fileImport', (state) => state.isSheetOpen);
  const openSheet = useAppStore('fileImport', (state) => state.openSheet);
  const isImporting = phase === 'importing';
  if (isSheetOpen || (!isImporting && reviewCount === 0)) return null;

  function describeProgress(): string {
    if (!isImporting) return t('import.banner.review', { count: reviewCount });
    return totalCount === 0
      ? t('import.scanning')
      : t('import.progress', { done: doneCount, total: totalCount });
  }

  return (
    <Touchable onPress={openSheet} style={styles.banner}>
      <Icon icon={isImporting ? Download : Info} color="accentText" />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t(`import.titles.${phase}`)}</AppText>
          <AppText variant="metadata" color="accentText">
            {describeProgress()}
          </AppText>
        </View>
        {isImporting && <ProgressBar fraction={doneCount / Math.max(1, totalCount)} />}
      </View>
      <Icon icon={ChevronRight} color="accentText" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: CARD_GAP,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
}));
