import { listVisibleRows } from '../domain/library/libraryRows';
import { createAppFixture } from './createAppFixture';
import { flushPromises } from './FakeClock';

export const SUBTITLE_TEXT =
  '1\n00:00:01,000 --> 00:00:02,000\nBonjour.\n\n2\n00:00:03,000 --> 00:00:09,000\nAu revoir.\n';

/** An app fixture with the steps that library tests share. Pass `services` for the next launch. */
export async function createLibraryFixture(existingServices?) {
  const { services, stores } = await createAppFixture(existingServices);
  const getItems = () => Object.values(stores.library.getState().items);
  const getFolders = () => Object.values(stores.library.getState().folders);

  /** `files` maps names to the options of `FakeFileSystem`. */
  function createFiles(files) {
    return Object.entries(files).map(([name, options]) =>
      services.fileSystem.addExternalFile(name, options),
    );
  }

  function prepareDirectory(name, files) {
    services.directoryAccess.nextDirectory = services.fileSystem.addDirectory(name, files);
    return services.directoryAccess.nextDirectory;
  }

  return {
    services,
    stores,
    getItems,
    getFolders,
    createFiles,
    prepareDirectory,
    getItem: (title) => getItems().find((item) => item.title === title),
    getFolder: (name) => getFolders().find((folder) => folder.name === name),
    getEntries: () => [...stores.fileImport.getState().entries.values()],
    getToastMessage: () => stores.toast.getState().lastToast?.message,

    /** The whole tree, indented by two spaces per level. A folder's name ends in "/". */
    describeTree() {
      const expandedIds = new Set(getFolders().map((folder) => folder.id));
      return listVisibleRows(stores.library.getState(), expandedIds)
        .filter((row) => row.kind !== 'emptyFolder')
        .map((row) => '  '.repeat(row.depth) + (row.item?.title ?? `${row.folder.name}/`));
    },

    async importFiles(files, folderId?) {
      await stores.fileImport.getState().importFiles(createFiles(files), folderId);
      await flushPromises();
    },

    async importDirectory(name, files) {
      const directory = prepareDirectory(name, files);
      await stores.fileImport.getState().importPickedDirectory();
      await flushPromises();
      return directory;
    },

    async linkDirectory(name, files) {
      const directory = prepareDirectory(name, files);
      await stores.links.getState().linkDirectory();
      return directory;
    },

    async openItem(itemId) {
      const source = await stores.mediaSource.getState().openMediaSource(itemId);
      await stores.segmentation.getState().loadItem(itemId);
      await flushPromises();
      return source;
    },
  };
}
