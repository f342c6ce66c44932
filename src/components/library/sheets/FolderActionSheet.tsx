import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFolderItems } from '../../../domain/library/itemQueries';
import { isMovableFolder } from '../../../domain/library/planMoves';
import type { Folder } from '../../../domain/library/types';
import { useStores } from '../../../hooks/useStores';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { deleteAfterConfirmation } from '../deleteAfterConfirmation';
import { useLibraryUi } from '../libraryUiStore';
import { useLibraryOutline } from '../useLibraryOutline';

export function FolderActionSheet({ folder }: { folder: Folder }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { fileImport, folderExpansion, links } = stores;
  const { setSheet, setSelection, setReorder } = useLibraryUi((state) => state);
  const itemIds = listFolderItems(useLibraryOutline().items, folder.id).map((item) => item.id);
  const isLocal = folder.kind === 'local';

  function selectAllItems(): void {
    folderExpansion.getState().revealFolder(folder.id);
    setSelection(itemIds);
  }

  const localActions: SheetAction[] = [
    {
      icon: Download,
      label: t('library.actions.importFiles'),
      onPress: () => void fileImport.getState().importPickedFiles(folder.id),
    },
    {
      icon: FolderDown,
      label: t('library.actions.importDirectory'),
      onPress: () => void fileImport.getState().importPickedDirectory(folder.id),
    },
    {
      icon: FolderPlus,
      label: t('library.actions.newFolder'),
      onPress: () => setSheet({ kind: 'createFolder', parent: folder }),
    },
  ];
  const linkedActions: SheetAction[] = [
    {
      icon: RefreshCw,
      label: t('library.actions.rescan'),
      onPress: () => void links.getState().rescanFolder(folder.id),
    },
    {
      icon: FolderSymlink,
      label: t('library.actions.relink'),
      description: t('library.actions.relinkDescription'),
      onPress: () => void links.getState().relinkFolder(folder.id),
    },
  ];
  const actions: (SheetAction | false)[] = [
    ...(isLocal ? localActions : linkedActions),
    itemIds.length > 1 && {
      icon: ArrowUpDown,
      label: t('library.actions.reorder'),
      onPress: () => setReorder({ folder }),
    },
    itemIds.length > 1 && {
      icon: ListChecks,
      label: t('library.actions.selectAll'),
      onPress: selectAllItems,
    },
    {
      icon: Pencil,
      label: t('library.actions.rename'),
      onPress: () => setSheet({ kind: 'renameFolder', folder }),
    },
    isMovableFolder(folder) && {
      icon: FolderInput,
      label: t('library.actions.move'),
      onPress: () => setSheet({ kind: 'move', target: { folder } }),
    },
    {
      icon: Trash,
      label: isLocal ? t('common.delete') : t('library.actions.remove'),
      isDestructive: true,
      onPress: () => void deleteAfterConfirmation(stores, { folder }),
    },
  ];

  return (
    <ActionSheet
      title={folder.name}
      actions={actions.filter((action) => action !== false)}
      onClose={() => setSheet(null)}
    />
  );
}
