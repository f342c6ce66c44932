import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFolder } from '../../domain/library/createEntities';
import {
  collectSubtreeIds,
  findLinkedRoot,
  isLinkedRoot,
  type LinkedRoot,
} from '../../domain/library/folderTree';
import { planRootLoss } from '../../domain/library/linkAvailability';
import { deriveFolderName } from '../../domain/library/names';
import { getNextSortIndex } from '../../domain/library/ordering';
import { planRescan } from '../../domain/library/planRescan';
import type { ScannedFile } from '../../domain/library/types';
import type { OpenDirectory } from '../../services/directoryAccess/DirectoryAccess';
import { createEntityContext, type LibraryDependencies } from './dependencies';
import { describeScanProblem } from './describeProblems';
import type { ImportStore } from './importStore';
import { scanDirectory } from './scanDirectory';
import { collectSubtitles, probeDurations, saveScan } from './syncLinkedRoot';

/** No action rejects. `folderId` is any folder of a linked tree; the action applies to its root. */
interface LinkState {
  /** The roots being scanned, including one that is being linked and is not in the library yet. */
  scanningFolderIds: ReadonlySet<string>;
  /** Opens the directory picker. */
  linkDirectory(): Promise<void>;
  /** Opens the directory picker. Items keep their sentences and progress. */
  relinkFolder(folderId: string): Promise<void>;
  /** Unlike the rescan on expanding a folder, this offers declined subtitle files again. */
  rescanFolder(folderId: string): Promise<void>;
}

export type LinkStore = StoreApi<LinkState>;

type SubtitleOfferScope = 'all' | 'new' | 'none';

export function createLinkStore(
  dependencies: LibraryDependencies,
  fileImport: ImportStore,
): LinkStore {
  const { services, library, locator, grants, folderExpansion, dialog, toast } = dependencies;
  const { showToast, reportSaveFailure } = toast.getState();

  function listRoots(): LinkedRoot[] {
    return Object.values(library.getState().folders).filter(isLinkedRoot);
  }

  async function finishScan(
    rootId: string,
    files: ScannedFile[],
    scope: SubtitleOfferScope,
  ): Promise<void> {
    const subtitles = scope === 'none' ? [] : await collectSubtitles(dependencies, rootId, files);
    const offers = subtitles
      .filter(({ isNew }) => isNew || scope === 'all')
      .map(({ file, itemId }) => ({ file: { ...file, isTemporaryCopy: false }, itemId }));
    const root = library.getState().folders[rootId];
    if (root) fileImport.getState().offerSubtitles(offers, root.name);
    await probeDurations(dependencies, rootId, files);
  }

  /** `syncRoot` resolves to the files that it saved, or to null. */
  async function trackScan(
    rootId: string,
    scope: SubtitleOfferScope,
    syncRoot: () => Promise<ScannedFile[] | null>,
  ): Promise<void> {
    const getOtherIds = (): string[] =>
      [...store.getState().scanningFolderIds].filter((id) => id !== rootId);
    store.setState({ scanningFolderIds: new Set([...getOtherIds(), rootId]) });
    const files = await syncRoot().catch(reportSaveFailure);
    store.setState({ scanningFolderIds: new Set(getOtherIds()) });
    if (files) await finishScan(rootId, files, scope).catch(reportSaveFailure);
  }

  async function rescanRoot(root: LinkedRoot): Promise<ScannedFile[] | null> {
    const directory = await locator.openLinkedRoot(root);
    if (directory === null) return null;
    const scan = await scanDirectory(services.directoryAccess, directory.uri);
    // The root can be deleted or relinked during the scan.
    const isCurrent = (): boolean =>
      library.getState().folders[root.id]?.bookmark === directory.bookmark;
    if (scan.ok) {
      await saveScan(dependencies, root.id, scan.files, ({ folders }) =>
        isCurrent() ? folders[root.id] : null,
      );
      return isCurrent() ? scan.files : null;
    }
    if (scan.problem === 'rootUnreadable')
      await library
        .getState()
        .commitChange((current) => (isCurrent() ? planRootLoss(current, root.id) : null));
    else showToast({ kind: 'error', message: describeScanProblem(scan.problem) });
    return null;
  }

  async function rescanTree(folderId: string, scope: SubtitleOfferScope): Promise<void> {
    const root = findLinkedRoot(library.getState().folders, folderId);
    if (root && !store.getState().scanningFolderIds.has(root.id))
      await trackScan(root.id, scope, () => rescanRoot(root));
  }

  /** Two iOS bookmarks of one directory differ, so the resolved URIs are compared too. */
  async function findRootOfDirectory(directory: OpenDirectory): Promise<LinkedRoot | null> {
    for (const root of listRoots()) {
      if (root.bookmark === directory.bookmark) return root;
      const linkedDirectory = await services.directoryAccess
        .resolveBookmark(root.bookmark)
        .catch(() => null);
      if (linkedDirectory?.uri === directory.uri) return root;
    }
    return null;
  }

  /** Resolves to null, after a message, when the directory cannot be the root `rootId`. */
  async function scanPickedDirectory(
    directory: OpenDirectory,
    rootId: string,
  ): Promise<ScannedFile[] | null> {
    const linkedRoot = await findRootOfDirectory(directory);
    if (linkedRoot && linkedRoot.id !== rootId) {
      showToast({
        kind: 'info',
        message: t('storage.link.alreadyLinked', { name: linkedRoot.name }),
      });
      await rescanTree(linkedRoot.id, 'new');
      return null;
    }
    const scan = await scanDirectory(services.directoryAccess, directory.uri);
    if (!scan.ok) showToast({ kind: 'error', message: describeScanProblem(scan.problem) });
    return scan.ok ? scan.files : null;
  }

  async function linkRoot(id: string, directory: OpenDirectory): Promise<ScannedFile[] | null> {
    const files = await scanPickedDirectory(directory, id);
    if (files === null) return null;
    const { createdAt, untitledName } = createEntityContext(services);
    await saveScan(dependencies, id, files, ({ folders }) =>
      createFolder({
        id,
        name: deriveFolderName(directory.name, untitledName),
        parentId: null,
        kind: 'linked',
        bookmark: directory.bookmark,
        relativePath: '',
        sortIndex: getNextSortIndex(folders),
        createdAt,
      }),
    );
    folderExpansion.getState().revealFolder(id);
    return files;
  }

  /** A wrong pick would mix another course into the folder, so it needs a confirmation. */
  async function confirmRelink(root: LinkedRoot, files: ScannedFile[]): Promise<boolean> {
    const current = library.getState();
    const subtreeIds = collectSubtreeIds(current.folders, [root.id]);
    const hasItems = Object.values(current.items).some(
      (item) => item.linked && subtreeIds.has(item.folderId),
    );
    if (
      !hasItems ||
      planRescan(current, root, files, [], createEntityContext(services)).matchedCount > 0
    )
      return true;
    return dialog.getState().requestConfirmation({
      kind: 'question',
      title: t('storage.link.noMatchTitle'),
      message: t('storage.link.noMatchMessage', { name: root.name }),
      confirmLabel: t('storage.link.noMatchConfirm'),
    });
  }

  async function relinkRoot(
    root: LinkedRoot,
    directory: OpenDirectory,
  ): Promise<ScannedFile[] | null> {
    const files = await scanPickedDirectory(directory, root.id);
    if (files === null || !(await confirmRelink(root, files))) return null;
    await saveScan(dependencies, root.id, files, ({ folders }) =>
      root.id in folders ? { ...folders[root.id], bookmark: directory.bookmark } : null,
    );
    await grants.releaseUnusedBookmark(root.bookmark);
    showToast({ kind: 'success', message: t('storage.link.relinked') });
    return files;
  }

  async function syncPickedDirectory(
    rootId: string,
    syncRoot: (directory: OpenDirectory) => Promise<ScannedFile[] | null>,
  ): Promise<void> {
    const directory = await grants.pickDirectory();
    if (directory === null) return;
    await trackScan(rootId, 'new', () =>
      syncRoot(directory).finally(() => grants.releaseDirectory(directory)),
    );
  }

  /** Shows a broken link before its folder is opened, and restores one that resolves again. */
  async function checkRoots(): Promise<void> {
    for (const root of listRoots()) {
      if (root.available) await locator.openLinkedRoot(root);
      else await rescanTree(root.id, 'none');
    }
  }

  const store = createStore<LinkState>(() => ({
    scanningFolderIds: new Set(),
    linkDirectory() {
      const rootId = services.createId();
      return syncPickedDirectory(rootId, (directory) => linkRoot(rootId, directory));
    },
    async relinkFolder(folderId) {
      const root = findLinkedRoot(library.getState().folders, folderId);
      if (root) await syncPickedDirectory(root.id, (directory) => relinkRoot(root, directory));
    },
    rescanFolder: (folderId) => rescanTree(folderId, 'all'),
  }));

  folderExpansion.subscribe(({ expandedFolderIds }, previous) => {
    for (const folderId of expandedFolderIds) {
      if (!previous.expandedFolderIds.has(folderId)) void rescanTree(folderId, 'new');
    }
  });
  void checkRoots();
  return store;
}
