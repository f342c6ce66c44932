import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../hooks/useStores';
import { summarizeImport, type ImportSummary } from './importSummary';

/** Byte progress does not render the caller. */
export function useImportSummary(): ImportSummary {
  return useAppStore('fileImport', useShallow(summarizeImport));
}
