import { createLibraryFixture } from './createLibraryFixture';

const FILES = { 'Season 1/1.mp4': { sizeBytes: 100 }, 'Season 1/2.mp4': { sizeBytes: 200 } };

/** A library fixture with the directory "Films" linked. */
export async function createLinkedFixture(files = FILES) {
  const app = await createLibraryFixture();
  const directory = await app.linkDirectory('Films', files);
  const rootId = app.getFolder('Films').id;
  const { fileSystem, directoryAccess } = app.services;
  return {
    ...app,
    directory,
    rootId,
    addFile: (path, options?) => fileSystem.addDirectoryFile(directory, path, options),
    removeFile: (path) => fileSystem.removeDirectoryEntry(directory, path),
    breakLink: () => directoryAccess.grants.delete(directory.bookmark),
    rescanFolder: () => app.stores.links.getState().rescanFolder(rootId),
    deleteSelection: app.stores.organizer.getState().deleteSelection,
    relinkFolder(newFiles) {
      app.prepareDirectory('Moved', newFiles);
      return app.stores.links.getState().relinkFolder(rootId);
    },
  };
}
