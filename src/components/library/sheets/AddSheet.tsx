import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../hooks/useStores';
import { ActionSheet } from '../../ui/ActionSheet';
import { useLibraryUi } from '../libraryUiStore';

export function AddSheet(): ReactElement {
  const { t } = useTranslation();
  const { fileImport, links } = useStores();
  const setSheet = useLibraryUi((state) => state.setSheet);

  return (
    <ActionSheet
      title={t('library.add')}
      onClose={() => setSheet(null)}
      actions={[
        {
          icon: Download,
          label: t('library.actions.importFiles'),
          description: t('library.actions.importFilesDescription', {
            name: fileImport.getState().getDefaultDestinationName(),
          }),
          onPress: () => void fileImport.getState().importPickedFiles(),
        },
        {
          icon: FolderDown,
          label: t('library.actions.importDirectory'),
          description: t('library.actions.importDirectoryDescription'),
          onPress: () => void fileImport.getState().importPickedDirectory(),
        },
        {
          icon: FolderSymlink,
          label: t('library.linkFolder'),
          description: t('library.actions.linkDescription'),
          onPress: () => void links.getState().linkDirectory(),
        },
        {
          icon: FolderPlus,
          label: t('library.actions.newFolder'),
          description: t('library.actions.newFolderDescription'),
          onPress: () => setSheet({ kind: 'createFolder', parent: null }),
        },
      ]}
    />
  );
}
