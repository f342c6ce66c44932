import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useStores';
import { ImportBanner } from '../import/ImportBanner';
import { EmptyLibrary } from './EmptyLibrary';
import { FolderTree } from './FolderTree';
import { LibraryHeader } from './LibraryHeader';
import { useLibraryUi } from './libraryUiStore';
import { LinkingBanner } from './LinkingBanner';
import { SearchResults } from './SearchResults';

/** The header and banners above the empty state, the search results or the tree. */
export function LibraryBrowser(): ReactElement {
  const query = useLibraryUi((state) => state.query?.trim() ?? '');
  const isEmpty = useAppStore('library', (state) => Object.keys(state.folders).length === 0);
  return (
    <>
      <LibraryHeader isLibraryEmpty={isEmpty} />
      <ImportBanner />
      <LinkingBanner />
      {isEmpty && <EmptyLibrary />}
      {!isEmpty && (query === '' ? <FolderTree /> : <SearchResults query={query} />)}
    </>
  );
}
