import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listVisibleRows } from '../../domain/library/libraryRows';
import { useAppStore, useStores } from '../../hooks/useStores';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { OptionRow } from '../ui/OptionRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useStores();
  const navigation = useRootNavigation();
  const library = useAppStore('library', (state) => state);
  const { expandedFolderIds, toggleFolder } = useAppStore('folderExpansion', (state) => state);

  function openItem(itemId: string): void {
    void playback.getState().openItem(itemId);
    navigation.navigate('Player');
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Library')} />
      <FlashList
        data={listVisibleRows(library, expandedFolderIds).filter(
          (row) => row.kind !== 'emptyFolder',
        )}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
        renderItem={({ item: row }) =>
          row.kind === 'item' ? (
            <OptionRow label={row.item.title} onPress={() => openItem(row.item.id)} />
          ) : (
            <OptionRow label={row.folder.name} onPress={() => toggleFolder(row.folder.id)} />
          )
        }
      />
    </Screen>
  );
}
