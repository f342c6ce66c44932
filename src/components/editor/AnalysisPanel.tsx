import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useStores';
import { AppText, COMPACT_FONT_SCALE } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';

function AnalysisProgress({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useAppStore('analysis', (state) =>
    state.runningItemId === itemId ? state.progress : 0,
  );
  const percentText = t('editor.analysis.percent', { percent: Math.round(progress * 100) });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('editor.analysis.running')}
      aria-valuetext={percentText}
      style={styles.panel}
    >
      <IconTile icon={AudioWaveform} size={44} />
      <AppText variant="rowTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('editor.analysis.running')}
      </AppText>
      <View style={styles.progressRow}>
        <View style={styles.progressBar}>
          <ProgressBar fraction={progress} />
        </View>
        <AppText variant="value" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {percentText}
        </AppText>
      </View>
    </View>
  );
}

/** Takes the waveform's place until the item has been analyzed. */
export function AnalysisPanel({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const hasFailed = useAppStore('analysis', (state) => state.failedItemIds.has(itemId));
  const retryAnalysis = useAppStore('analysis', (state) => state.retryAnalysis);
  if (!hasFailed) return <AnalysisProgress itemId={itemId} />;

  return (
    <View style={styles.panel}>
      <IconTile icon={TriangleAlert} tone="danger" size={44} />
      <AppText
        variant="rowTitle"
        role="alert"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('common.analysisFailed')}
      </AppText>
      <Button
        label={t('common.retry')}
        icon={RefreshCw}
        size="small"
        onPress={() => retryAnalysis(itemId)}
        style={styles.retryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 10 },
  progressRow: { width: 220, flexDirection: 'row', alignItems: 'center', gap: 10 },
  progressBar: { flex: 1 },
  retryButton: { minWidth: 132 },
});
