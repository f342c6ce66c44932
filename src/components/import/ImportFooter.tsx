import Captions from 'lucide-react-native/icons/captions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import { SCREEN_PADDING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import type { ImportSummary } from './importSummary';

const BUTTON_HEIGHT = 56;
const BUTTON_GAP = 8;

/** With one file left or one offer, the row's own button is enough. */
function getBulkAction(summary: ImportSummary): 'cancelAll' | 'attachAll' | null {
  if (summary.totalCount - summary.doneCount > 1) return 'cancelAll';
  return summary.offerCount > 1 ? 'attachAll' : null;
}

export function getFooterHeight(summary: ImportSummary): number {
  return (BUTTON_HEIGHT + BUTTON_GAP) * (getBulkAction(summary) === null ? 1 : 2);
}

export function ImportFooter({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const { attachAllSubtitles, cancelAllEntries, closeSheet } = useStores().fileImport.getState();
  const isAttaching = useAppStore('fileImport', (state) => state.isAttaching);
  const isImporting = summary.phase === 'importing';
  const bulkAction = getBulkAction(summary);

  return (
    <View style={styles.footer}>
      {bulkAction === 'cancelAll' && (
        <Button variant="quiet" label={t('import.cancelAll')} onPress={cancelAllEntries} />
      )}
      {bulkAction === 'attachAll' && (
        <Button
          icon={Captions}
          label={t('import.attachAll')}
          isLoading={isAttaching}
          onPress={() => void attachAllSubtitles()}
        />
      )}
      <Button
        variant={isImporting || summary.offerCount > 0 ? 'secondary' : 'primary'}
        label={isImporting ? t('import.continueInBackground') : t('common.done')}
        onPress={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: BUTTON_GAP, paddingTop: BUTTON_GAP, paddingHorizontal: SCREEN_PADDING },
});
