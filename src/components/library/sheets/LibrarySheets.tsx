import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FOLDER_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/library/limits';
import { useAppStore } from '../../../hooks/useStores';
import { useLibraryUi } from '../libraryUiStore';
import { AddSheet } from './AddSheet';
import { FolderActionSheet } from './FolderActionSheet';
import { ItemActionSheet } from './ItemActionSheet';
import { MoveSheet } from './MoveSheet';
import { NameSheet } from './NameSheet';
import { useMoveTarget } from './useMoveTarget';

/** Shows the sheet that the Library has requested. */
export function LibrarySheets(): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useLibraryUi((state) => state.sheet);
  const setSheet = useLibraryUi((state) => state.setSheet);
  const { createFolder, renameFolder, renameItem } = useAppStore('organizer', (state) => state);
  const moveTarget = useMoveTarget();
  const closeSheet = (): void => setSheet(null);

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'add':
      return <AddSheet />;
    case 'folderActions':
      return <FolderActionSheet folder={sheet.folder} />;
    case 'itemActions':
      return <ItemActionSheet item={sheet.item} />;
    case 'move':
      return <MoveSheet target={sheet.target} />;
    case 'createFolder':
      return (
        <NameSheet
          title={t('library.actions.newFolder')}
          subtitle={
            sheet.parent ? t('library.name.insideFolder', { name: sheet.parent.name }) : undefined
          }
          fieldLabel={t('library.name.folderLabel')}
          submitLabel={t('library.name.create')}
          initialName=""
          maximumLength={MAX_FOLDER_NAME_LENGTH}
          onSubmit={async (name) => {
            const folderId = await createFolder(name, sheet.parent?.id ?? null);
            if (folderId !== null && sheet.movedTarget)
              await moveTarget(sheet.movedTarget, folderId);
            return folderId !== null;
          }}
          onClose={closeSheet}
        />
      );
    case 'renameFolder':
      return (
        <NameSheet
          title={t('library.name.renameFolderTitle')}
          fieldLabel={t('library.name.folderLabel')}
          submitLabel={t('common.save')}
          initialName={sheet.folder.name}
          maximumLength={MAX_FOLDER_NAME_LENGTH}
          onSubmit={(name) => renameFolder(sheet.folder.id, name)}
          onClose={closeSheet}
        />
      );
    case 'renameItem':
      return (
        <NameSheet
          title={t('library.name.renameItemTitle')}
          fieldLabel={t('library.name.itemLabel')}
          submitLabel={t('common.save')}
          initialName={sheet.item.title}
          maximumLength={MAX_TITLE_LENGTH}
          onSubmit={(title) => renameItem(sheet.item.id, title)}
          onClose={closeSheet}
        />
      );
  }
}
