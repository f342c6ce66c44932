import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listFolderPath } from '../../domain/library/folderTree';
import { deriveFolderName } from '../../domain/library/names';
import { sortByFileName } from '../../domain/library/ordering';
import { isLocalFolder } from '../../domain/library/planMoves';
import type { OpenDirectory } from '../../services/directoryAccess/DirectoryAccess';
import type { ExternalFile } from '../../services/fileStorage/FileStorage';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  attachSubtitles,
  listOfferedAttachments,
  withdrawOffers,
  type SubtitleAttachment,
} from './attachSubtitles';
import type { LibraryDependencies } from './dependencies';
import { describeScanProblem } from './describeProblems';
import { createEntryList, type EntryListState, type SourceFile } from './importEntries';
import { runImport, type ImportDestination } from './runImport';
import { scanDirectory } from './scanDirectory';

/** No action rejects. The imports resolve when their last file is done. */
interface ImportState extends EntryListState {
  isSheetOpen: boolean;
  /** True from the start of a directory scan or import until the last file is done. */
  isImporting: boolean;
  isAttaching: boolean;
  /** The folder of the latest import, which need not exist yet. */
  destinationName: string;
  /** The name of the folder that `importFiles` chooses without a `folderId`. */
  getDefaultDestinationName(): string | undefined;
  /** Without `folderId`: into the local folder expanded last, or else into "My lessons". */
  importFiles(files: ExternalFile[], folderId?: string): Promise<void>;
  importPickedFiles(folderId?: string): Promise<void>;
  /** The directory becomes a folder in `parentId`, or at the top level. */
  importPickedDirectory(parentId?: string): Promise<void>;
  /** Opens the sheet with subtitle files that were found beside linked media. */
  offerSubtitles(offers: { file: SourceFile; itemId: string }[], folderName: string): void;
  cancelEntry(entryId: string): void;
  cancelAllEntries(): void;
  /** `itemId` is the offered item, or one that the learner picked. */
  attachSubtitle(entryId: string, itemId: string): Promise<void>;
  attachAllSubtitles(): Promise<void>;
  openSheet(): void;
  /**
   * A running import continues, and its entries stay until the sheet is closed again if any needs
   * the learner's attention. Otherwise the entries are cleared.
   */
  closeSheet(): void;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore(dependencies: LibraryDependencies): ImportStore {
  const { services, library, folderExpansion, grants, toast } = dependencies;
  const entryList = createEntryList();
  const enqueueImport = createTaskQueue();
  /** Held until the entries are cleared, because an offered subtitle file is read only later. */
  const sourceDirectories: OpenDirectory[] = [];
  let activeImportCount = 0;
  let isPicking = false;

  function showError(message: string): void {
    toast.getState().showToast({ kind: 'error', message });
  }

  function chooseDestination(folderId?: string): ImportDestination {
    const { folders } = library.getState();
    const { expandedFolderIds } = folderExpansion.getState();
    const visibleIds = [...expandedFolderIds].filter((id) =>
      listFolderPath(folders, id).every((folder) => expandedFolderIds.has(folder.id)),
    );
    const parentId = [folderId, ...visibleIds.reverse()].find(
      (id) => id !== undefined && isLocalFolder(folders, id),
    );
    return parentId
      ? { parentId, names: [] }
      : { parentId: null, names: [t('storage.defaultFolderName')] };
  }

  function clearEntriesWhenIdle(): void {
    const { isSheetOpen, isImporting, isAttaching } = store.getState();
    if (isSheetOpen || isImporting || isAttaching) return;
    for (const { file } of entryList.clearEntries()) {
      if (file.isTemporaryCopy)
        services.fileStorage.discardTemporaryCopy(file).catch(() => undefined);
    }
    sourceDirectories.splice(0).forEach((directory) => void grants.releaseDirectory(directory));
  }

  function reportBackgroundCompletion(): void {
    const {
      entries,
      entryIds,
      statusCounts: { imported, cancelled },
    } = store.getState();
    const { items } = library.getState();
    // The learner can delete an imported item while the other files are being copied.
    const count = [...entries.values()].filter(
      (entry) => entry.status === 'imported' && entry.itemId in items,
    ).length;
    if (count > 0)
      toast
        .getState()
        .showToast({ kind: 'success', message: t('storage.importFinished', { count }) });
    if (imported + cancelled === entryIds.length) clearEntriesWhenIdle();
  }

  function getDestinationName({ parentId, names }: ImportDestination): string | undefined {
    return names.at(-1) ?? listFolderPath(library.getState().folders, parentId).at(-1)?.name;
  }

  async function trackImport(
    destination: ImportDestination,
    runTask: () => Promise<void>,
  ): Promise<void> {
    const destinationName = getDestinationName(destination);
    activeImportCount += 1;
    store.setState({ isSheetOpen: true, isImporting: true, destinationName });
    try {
      await runTask();
    } finally {
      activeImportCount -= 1;
      store.setState({ isImporting: activeImportCount > 0 });
    }
    if (activeImportCount > 0) return;
    if (store.getState().entryIds.length === 0) store.getState().closeSheet();
    else if (!store.getState().isSheetOpen) reportBackgroundCompletion();
  }

  function enqueueFiles(
    destination: ImportDestination,
    files: (SourceFile & { directoryNames?: string[] })[],
  ): Promise<void> {
    const sources = entryList.addEntries(files).map(({ id, file }, index) => ({
      entryId: id,
      file,
      directoryNames: files[index].directoryNames ?? [],
    }));
    return enqueueImport(() => runImport(dependencies, entryList, { destination, sources }));
  }

  async function importDirectory(
    directory: OpenDirectory,
    destination: ImportDestination,
  ): Promise<void> {
    sourceDirectories.push(directory);
    const scan = await scanDirectory(services.directoryAccess, directory.uri);
    if (!scan.ok) showError(describeScanProblem(scan.problem));
    else if (scan.files.length === 0) showError(t('storage.directory.noFiles'));
    else
      await enqueueFiles(
        destination,
        scan.files.map((file) => ({ ...file, isTemporaryCopy: false })),
      );
  }

  async function runAttachments(attachments: SubtitleAttachment[]): Promise<void> {
    if (store.getState().isAttaching) return;
    store.setState({ isAttaching: true });
    await attachSubtitles(dependencies, entryList, attachments);
    store.setState({ isAttaching: false });
  }

  const store = createStore<ImportState>((set, get) => ({
    ...entryList.store.getState(),
    isSheetOpen: false,
    isImporting: false,
    isAttaching: false,
    destinationName: '',
    getDefaultDestinationName: () => getDestinationName(chooseDestination()),
    async importFiles(files, folderId) {
      if (files.length === 0) return;
      const destination = chooseDestination(folderId);
      await trackImport(destination, () => enqueueFiles(destination, sortByFileName(files)));
    },
    async importPickedFiles(folderId) {
      if (isPicking) return;
      isPicking = true;
      const files = await services.filePicker.pickFiles({ multiple: true }).catch(() => null);
      isPicking = false;
      if (files === null) showError(t('storage.pickerFailed'));
      else await get().importFiles(files, folderId);
    },
    async importPickedDirectory(parentId) {
      const directory = await grants.pickDirectory();
      if (directory === null) return;
      const destination = {
        parentId: parentId && isLocalFolder(library.getState().folders, parentId) ? parentId : null,
        names: [deriveFolderName(directory.name, t('storage.untitled'))],
      };
      await trackImport(destination, () => importDirectory(directory, destination));
    },
    offerSubtitles(offers, folderName) {
      const listedUris = new Set([...get().entries.values()].map((entry) => entry.file.uri));
      const newOffers = offers.filter((offer) => !listedUris.has(offer.file.uri));
      entryList.addEntries(newOffers.map((offer) => offer.file)).forEach((entry, index) => {
        entryList.updateEntry(entry.id, {
          status: 'subtitleOffered',
          itemId: newOffers[index].itemId,
        });
      });
      if (offers.length > 0)
        set({ isSheetOpen: true, ...(!get().isImporting && { destinationName: folderName }) });
    },
    cancelEntry(entryId) {
      const status = entryList.getEntry(entryId)?.status;
      if (status === 'waiting' || status === 'copying')
        entryList.updateEntry(entryId, { status: 'cancelled' });
    },
    cancelAllEntries: () => get().entryIds.forEach(get().cancelEntry),
    async attachSubtitle(entryId, itemId) {
      const entry = entryList.getEntry(entryId);
      if (entry) await runAttachments([{ entry, itemId }]);
    },
    attachAllSubtitles: () => runAttachments(listOfferedAttachments(get().entries.values())),
    openSheet: () => set({ isSheetOpen: true }),
    closeSheet() {
      set({ isSheetOpen: false });
      clearEntriesWhenIdle();
    },
  }));

  entryList.store.subscribe((entryListState) => store.setState(entryListState));
  library.getState().addChangeListener(({ deletedItemIds }) => {
    if (deletedItemIds) withdrawOffers(entryList, new Set(deletedItemIds));
  });
  services.incomingFiles.addListener((files) => void store.getState().importFiles(files));
  return store;
}
