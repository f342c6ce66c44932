import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFolderItems } from '../../../domain/library/itemQueries';
import type { MediaItem } from '../../../domain/library/types';
import { useStores } from '../../../hooks/useStores';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { deleteAfterConfirmation } from '../deleteAfterConfirmation';
import { useLibraryUi } from '../libraryUiStore';
import { useLibraryOutline } from '../useLibraryOutline';

export function ItemActionSheet({ item }: { item: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { links, linkedCopy } = stores;
  const { setSheet, setSelection, setReorder } = useLibraryUi((state) => state);
  const { folders, items } = useLibraryOutline();
  const hasSiblings = listFolderItems(items, item.folderId).length > 1;

  const actions: (SheetAction | false)[] = [
    item.linked &&
      !item.available && {
        icon: FolderSymlink,
        label: t('library.actions.relink'),
        description: t('library.actions.relinkDescription'),
        onPress: () => void links.getState().relinkFolder(item.folderId),
      },
    {
      icon: Pencil,
      label: t('library.actions.rename'),
      onPress: () => setSheet({ kind: 'renameItem', item }),
    },
    !item.linked && {
      icon: FolderInput,
      label: t('library.actions.move'),
      onPress: () => setSheet({ kind: 'move', target: { items: [item] } }),
    },
    item.linked &&
      item.available && {
        icon: Download,
        label: t('library.actions.importCopy'),
        onPress: () => void linkedCopy.getState().importLinkedCopy(item.id),
      },
    hasSiblings && {
      icon: ArrowUpDown,
      label: t('library.actions.reorder'),
      onPress: () => setReorder({ folder: folders[item.folderId], itemId: item.id }),
    },
    {
      icon: CircleCheck,
      label: t('library.actions.select'),
      onPress: () => setSelection([item.id]),
    },
    {
      icon: Trash,
      label: item.linked ? t('library.actions.remove') : t('common.delete'),
      isDestructive: true,
      onPress: () => void deleteAfterConfirmation(stores, { items: [item] }),
    },
  ];

  return (
    <ActionSheet
      title={item.title}
      actions={actions.filter((action) => action !== false)}
      onClose={() => setSheet(null)}
    />
  );
}
