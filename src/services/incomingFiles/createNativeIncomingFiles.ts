import { AppState, Linking } from 'react-native';

import { FileAccess } from '../../../modules/file-access';
import type { ExternalFile } from '../fileStorage/FileStorage';
import type { IncomingFiles } from './IncomingFiles';

/**
 * The native module queues incoming files and hands out each one once. URL and app state events only
 * signal that the queue may have changed: no single event carries every file.
 */
export function createNativeIncomingFiles(): IncomingFiles {
  const listeners = new Set<(files: ExternalFile[]) => void>();
  const undeliveredFiles: ExternalFile[] = [];

  async function deliverFiles(): Promise<void> {
    try {
      const files = await FileAccess.takeIncomingFiles();
      undeliveredFiles.push(...files);
    } catch (error) {
      console.warn('Cannot read the incoming files', error);
    }
    // The last listener can be removed while the native call is pending.
    if (listeners.size > 0 && undeliveredFiles.length > 0) {
      const files = undeliveredFiles.splice(0);
      listeners.forEach((listener) => listener(files));
    }
  }

  return {
    addListener(listener) {
      listeners.add(listener);
      const subscriptions = [
        Linking.addEventListener('url', () => void deliverFiles()),
        // A share on Android has no URL, but the activity is always resumed after a new intent.
        AppState.addEventListener('change', (state) => {
          if (state === 'active') {
            void deliverFiles();
          }
        }),
      ];
      void deliverFiles();
      return () => {
        listeners.delete(listener);
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
  };
}
