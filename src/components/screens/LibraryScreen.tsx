import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
      {/* The browser stays mounted under the reorder view, and so keeps its scroll position. */}
      <View aria-hidden={reorder !== null} style={styles.browser}>
        <Screen>
          <LibraryBrowser />
        </Screen>
      </View>
      {reorder && (
        <View style={StyleSheet.absoluteFill}>
          <ReorderView {...reorder} />
        </View>
      )}
      <LibrarySheets />
    </LibraryUiContext>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
});
