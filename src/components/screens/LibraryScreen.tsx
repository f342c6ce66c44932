import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LibraryBrowser } from '../library/LibraryBrowser';
import { createLibraryUiStore, LibraryUiContext } from '../library/libraryUiStore';
import { ReorderView } from '../library/reorder/ReorderView';
import { LibrarySheets } from '../library/sheets/LibrarySheets';
import { Screen } from '../ui/Screen';

export function LibraryScreen(): ReactElement {
  const [uiStore] = useState(createLibraryUiStore);
  const reorder = useStore(uiStore, (state) => state.reorder);
  return (
    <LibraryUiContext value={uiStore}>
      <Screen>{reorder ? <ReorderView {...reorder} /> : <LibraryBrowser />}</Screen>
      <LibrarySheets />
    </LibraryUiContext>
  );
}
