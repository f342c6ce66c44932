import { FileAccess } from '../../../modules/file-access';
import { mapFileErrors } from '../fileStorage/mapFileErrors';
import type { DirectoryAccess } from './DirectoryAccess';

export function createNativeDirectoryAccess(): DirectoryAccess {
  return {
    pickDirectory: () => mapFileErrors(() => FileAccess.pickDirectory()),
    resolveBookmark: (bookmark) => mapFileErrors(() => FileAccess.resolveBookmark(bookmark)),
    releaseBookmark: (bookmark) => mapFileErrors(() => FileAccess.releaseBookmark(bookmark)),
    listDirectory: (directoryUri) => mapFileErrors(() => FileAccess.listDirectory(directoryUri)),
    downloadFile: (fileUri) => mapFileErrors(() => FileAccess.downloadFile(fileUri)),
  };
}
