import type { BaseDependencies } from '../createBaseStores';
import { createAnalysisStore, type AnalysisStore } from './analysisStore';
import { createDirectoryGrants } from './directoryGrants';
import { createFolderExpansionStore, type FolderExpansionStore } from './folderExpansionStore';
import { createImportStore, type ImportStore } from './importStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createLinkedCopyStore, type LinkedCopyStore } from './linkedCopyStore';
import { createLinkStore, type LinkStore } from './linkStore';
import { deleteStoredFiles, listOrphanFiles } from './mediaFiles';
import { createMediaLocator } from './mediaLocator';
import { createMediaSourceStore, type MediaSourceStore } from './mediaSourceStore';
import { createOrganizerStore, type OrganizerStore } from './organizerStore';
import { createSegmentationStore, type SegmentationStore } from './segmentationStore';

export interface LibraryStores {
  library: LibraryStore;
  segmentation: SegmentationStore;
  analysis: AnalysisStore;
  mediaSource: MediaSourceStore;
  folderExpansion: FolderExpansionStore;
  organizer: OrganizerStore;
  fileImport: ImportStore;
  links: LinkStore;
  linkedCopy: LinkedCopyStore;
}

export async function createLibraryStores(base: BaseDependencies): Promise<LibraryStores> {
  const { services, connection } = base;
  const library = await createLibraryStore(connection);
  // Listed before any import can start, so that a file in transit is never taken for an orphan.
  const orphanPaths = await listOrphanFiles(services.fileStorage, library.getState());
  void deleteStoredFiles(services.fileStorage, orphanPaths);

  const locator = createMediaLocator(base, library);
  const analysis = createAnalysisStore({ services, library, locator });
  const folderExpansion = createFolderExpansionStore(library);
  const grants = createDirectoryGrants(base, library);
  const dependencies = { ...base, library, analysis, folderExpansion, locator, grants };
  const fileImport = createImportStore(dependencies);
  return {
    library,
    segmentation: createSegmentationStore(connection, library),
    analysis,
    mediaSource: createMediaSourceStore(locator, analysis),
    folderExpansion,
    organizer: createOrganizerStore(dependencies),
    fileImport,
    links: createLinkStore(dependencies, fileImport),
    linkedCopy: createLinkedCopyStore(dependencies),
  };
}
