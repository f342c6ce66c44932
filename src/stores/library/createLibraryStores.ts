import type { BaseDependencies } from '../createBaseStores';
import { createAnalysisStore, type AnalysisStore } from './analysisStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { deleteStoredFiles, listOrphanFiles } from './mediaFiles';
import { createMediaLocator } from './mediaLocator';
import { createMediaSourceStore, type MediaSourceStore } from './mediaSourceStore';
import { createSegmentationStore, type SegmentationStore } from './segmentationStore';

export interface LibraryStores {
  library: LibraryStore;
  segmentation: SegmentationStore;
  analysis: AnalysisStore;
  mediaSource: MediaSourceStore;
}

export async function createLibraryStores(base: BaseDependencies): Promise<LibraryStores> {
  const { services, connection } = base;
  const library = await createLibraryStore(connection);
  // Listed before any import can start, so that a file in transit is never taken for an orphan.
  const orphanPaths = await listOrphanFiles(services.fileStorage, library.getState());
  void deleteStoredFiles(services.fileStorage, orphanPaths);

  const locator = createMediaLocator(services, library);
  const segmentation = createSegmentationStore(connection, library);
  const analysis = createAnalysisStore({ services, library, locator });
  const mediaSource = createMediaSourceStore(locator, analysis);
  return { library, segmentation, analysis, mediaSource };
}
