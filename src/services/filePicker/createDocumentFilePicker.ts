import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FilePicker } from './FilePicker';

export function createDocumentFilePicker(): FilePicker {
  return {
    async pickFiles({ multiple }) {
      const result = await getDocumentAsync({
        // A MIME filter would hide subtitle files, which most providers report with no type.
        type: '*/*',
        multiple,
        // Both options default to true, and each reads every file before the picker resolves.
        copyToCacheDirectory: false,
        base64: false,
      });
      if (result.canceled) {
        return [];
      }
      return result.assets.map((asset) => ({
        uri: asset.uri,
        name: asset.name,
        sizeBytes: asset.size ?? null,
        // The iOS picker is presented with `asCopy: true`.
        isTemporaryCopy: Platform.OS === 'ios',
      }));
    },
  };
}
