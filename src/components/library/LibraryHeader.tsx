import { useIsFocused } from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppStore, useStores } from '../../hooks/useStores';
import { SCREEN_PADDING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { deleteAfterConfirmation } from './deleteAfterConfirmation';
import { useLibraryUi } from './libraryUiStore';

function SelectionHeader(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { selectedItemIds, setSelection, setSheet } = useLibraryUi((state) => state);
  const itemsById = useAppStore('library', (state) => state.items);
  const items = [...selectedItemIds].flatMap((itemId) => itemsById[itemId] ?? []);
  const clearSelection = (): void => setSelection([]);
  useBackHandler(clearSelection, useIsFocused());

  async function deleteItems(): Promise<void> {
    if (await deleteAfterConfirmation(stores, { items })) clearSelection();
  }

  return (
    <ScreenHeader
      title={t('library.selection.title', { count: selectedItemIds.size })}
      leading={
        <IconButton icon={X} label={t('library.selection.cancel')} onPress={clearSelection} />
      }
    >
      <IconButton
        icon={FolderInput}
        label={t('library.selection.move')}
        isDisabled={items.every((item) => item.linked)}
        onPress={() => setSheet({ kind: 'move', target: { items } })}
      />
      <IconButton
        icon={Trash}
        color="danger"
        label={t('library.selection.delete')}
        onPress={() => void deleteItems()}
      />
    </ScreenHeader>
  );
}

function SearchHeader({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const setQuery = useLibraryUi((state) => state.setQuery);
  const closeSearch = (): void => setQuery(null);
  useBackHandler(closeSearch, useIsFocused());

  return (
    <View style={styles.searchRow}>
      <View style={styles.searchField}>
        <TextField
          label={t('library.search.open')}
          placeholder={t('library.search.open')}
          isLabelHidden
          autoFocus={query === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <IconButton icon={X} label={t('library.search.close')} onPress={closeSearch} />
    </View>
  );
}

/** The title with Search and Add, which gives way to the search field or the selection's actions. */
export function LibraryHeader({ isLibraryEmpty }: { isLibraryEmpty: boolean }): ReactElement {
  const { t } = useTranslation();
  const { query, selectedItemIds, setQuery, setSheet } = useLibraryUi((state) => state);
  if (selectedItemIds.size > 0) return <SelectionHeader />;
  if (query !== null) return <SearchHeader query={query} />;

  return (
    <ScreenHeader title={t('common.tabs.Library')}>
      {!isLibraryEmpty && (
        <IconButton icon={Search} label={t('library.search.open')} onPress={() => setQuery('')} />
      )}
      <IconButton
        icon={Plus}
        variant={isLibraryEmpty ? 'muted' : 'accent'}
        label={t('library.add')}
        onPress={() => setSheet({ kind: 'add' })}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  searchField: { flex: 1 },
});
