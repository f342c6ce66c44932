import { t } from 'i18next';

import type { EntityContext } from '../../domain/library/types';
import type { Services } from '../../services/Services';
import type { BaseDependencies } from '../createBaseStores';
import type { AnalysisStore } from './analysisStore';
import type { DirectoryGrants } from './directoryGrants';
import type { FolderExpansionStore } from './folderExpansionStore';
import type { LibraryStore } from './libraryStore';
import type { MediaLocator } from './mediaLocator';

/** What the stores that organize, import and link depend on. */
export interface LibraryDependencies extends BaseDependencies {
  library: LibraryStore;
  analysis: AnalysisStore;
  folderExpansion: FolderExpansionStore;
  locator: MediaLocator;
  grants: DirectoryGrants;
}

export function createEntityContext(services: Services): EntityContext {
  return {
    createId: () => services.createId(),
    createdAt: new Date(services.clock.getWallTimeMs()).toISOString(),
    untitledName: t('storage.untitled'),
  };
}
