import Download from 'lucide-react-native/icons/download';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAllItems, searchItems } from '../../domain/library/itemQueries';
import { SCREEN_PADDING } from '../../theme/metrics';
import { MEDIA_ICONS } from '../library/mediaIcons';
import { NoMatchState } from '../library/NoMatchState';
import { SheetList } from '../library/sheets/SheetList';
import { useLibraryOutline } from '../library/useLibraryOutline';
import { EmptyState } from '../ui/EmptyState';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';
import { TextField } from '../ui/TextField';

interface ItemPickerSheetProps {
  /** The subtitle file that needs an item. */
  fileName: string;
  onPick: (itemId: string) => void;
  onClose: () => void;
}

export function ItemPickerSheet({ fileName, onPick, onClose }: ItemPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const outline = useLibraryOutline();
  const [query, setQuery] = useState('');
  const allItems = useMemo(() => listAllItems(outline), [outline]);

  return (
    <Sheet height="88%" onClose={onClose}>
      <View style={styles.header}>
        <SheetHeader title={t('import.chooseTitle')} subtitle={fileName} />
        {allItems.length > 0 && (
          <TextField
            label={t('library.search.open')}
            placeholder={t('library.search.open')}
            isLabelHidden
            isInSheet
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setQuery}
          />
        )}
      </View>
      <SheetList
        data={query.trim() === '' ? allItems : searchItems(outline, query)}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <OptionRow
            icon={MEDIA_ICONS[item.mediaType]}
            label={item.title}
            description={outline.folders[item.folderId].name}
            onPress={() => {
              onClose();
              onPick(item.id);
            }}
          />
        )}
        ListEmptyComponent={
          allItems.length > 0 ? (
            <NoMatchState query={query} />
          ) : (
            <EmptyState
              icon={Download}
              title={t('import.noLessonsTitle')}
              message={t('import.noLessonsMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4, paddingBottom: 8, paddingHorizontal: SCREEN_PADDING },
});
