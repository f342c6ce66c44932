import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppStore, useStores } from '../../hooks/useStores';
import type { ImportEntry } from '../../stores/library/importEntries';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { SheetList } from '../library/sheets/SheetList';
import { useListSheetHeight } from '../library/sheets/useListSheetHeight';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';
import { ENTRY_ROW_HEIGHT, EntryRow } from './EntryRow';
import { getFooterHeight, ImportFooter } from './ImportFooter';
import { REVIEW_STATUSES } from './importSummary';
import { ItemPickerSheet } from './ItemPickerSheet';
import { useImportSummary } from './useImportSummary';

const HEADER_HEIGHT = 70;
/** An error message can take a second line. */
const ERROR_LINE_HEIGHT = 14;
/** A shorter list is read faster than it is filtered. */
const MIN_FILTERED_COUNT = 12;

function ScanningRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.scanningRow}>
      <ActivityIndicator color={colors.accentText} />
      <AppText color="textSecondary">{t('import.scanning')}</AppText>
    </View>
  );
}

export function ImportSheet(): ReactElement {
  const { t } = useTranslation();
  const { fileImport } = useStores();
  const { closeSheet, attachSubtitle } = fileImport.getState();
  const summary = useImportSummary();
  const entryIds = useAppStore('fileImport', (state) => state.entryIds);
  const destinationName = useAppStore('fileImport', (state) => state.destinationName);
  // A snapshot, so that a row stays in the filtered list after its subtitles are attached.
  const [reviewIds, setReviewIds] = useState<string[] | null>(null);
  const [unmatchedEntry, setUnmatchedEntry] = useState<ImportEntry | null>(null);
  const { phase, totalCount, doneCount, reviewCount, errorCount } = summary;
  const listHeight = Math.max(1, totalCount) * ENTRY_ROW_HEIGHT + errorCount * ERROR_LINE_HEIGHT;
  const height = useListSheetHeight(HEADER_HEIGHT + listHeight + getFooterHeight(summary));
  const isImporting = phase === 'importing';
  const isFiltered = !isImporting && reviewIds !== null;
  const canFilter =
    !isImporting && totalCount >= MIN_FILTERED_COUNT && reviewCount > 0 && reviewCount < totalCount;

  function selectFilter(filter: 'all' | 'review'): void {
    const reviewEntries = [...fileImport.getState().entries.values()].filter((entry) =>
      REVIEW_STATUSES.includes(entry.status),
    );
    setReviewIds(filter === 'review' ? reviewEntries.map((entry) => entry.id) : null);
  }

  return (
    <>
      <Sheet height={height} onClose={closeSheet}>
        <View style={styles.header}>
          <SheetHeader
            title={t(`import.titles.${phase}`)}
            accessory={
              isImporting &&
              totalCount > 0 && (
                <AppText variant="metadata" color="textSecondary">
                  {t('import.progress', { done: doneCount, total: totalCount })}
                </AppText>
              )
            }
          />
          {phase !== 'subtitles' && (
            <View accessible style={styles.destination}>
              <AppText color="textSecondary">{t('import.destinationLabel')}</AppText>
              <AppText
                variant="bodyStrong"
                color="accentText"
                numberOfLines={1}
                style={styles.destinationName}
              >
                {destinationName}
              </AppText>
            </View>
          )}
        </View>
        {(canFilter || isFiltered) && (
          <View style={styles.header}>
            <SegmentedControl
              label={t('import.filter.label')}
              segments={[
                { value: 'all', label: t('import.filter.all', { total: totalCount }) },
                { value: 'review', label: t('import.filter.review', { total: reviewCount }) },
              ]}
              selectedValue={isFiltered ? 'review' : 'all'}
              onSelect={selectFilter}
            />
          </View>
        )}
        <SheetList
          key={String(isFiltered)}
          data={isFiltered ? reviewIds : entryIds}
          keyExtractor={String}
          renderItem={({ item: entryId, index }) => (
            <EntryRow entryId={entryId} hasSeparator={index > 0} onChooseItem={setUnmatchedEntry} />
          )}
          ListEmptyComponent={ScanningRow}
        />
        <ImportFooter summary={summary} />
      </Sheet>
      {unmatchedEntry && (
        <ItemPickerSheet
          fileName={unmatchedEntry.file.name}
          onPick={(itemId) => void attachSubtitle(unmatchedEntry.id, itemId)}
          onClose={() => setUnmatchedEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: 4, paddingBottom: 6, paddingHorizontal: SCREEN_PADDING },
  destination: { flexDirection: 'row', gap: 6 },
  destinationName: { flexShrink: 1 },
  scanningRow: { height: ENTRY_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
