import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useStores';
import { ImportSheet } from './ImportSheet';

/** Mounted at the app root, so that a file opened from another app shows on any screen. */
export function ImportSheetHost(): ReactElement | null {
  const isSheetOpen = useAppStore('fileImport', (state) => state.isSheetOpen);
  return isSheetOpen ? <ImportSheet /> : null;
}
