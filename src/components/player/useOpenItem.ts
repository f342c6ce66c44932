import { useShallow } from 'zustand/react/shallow';

import type { Library, MediaItem } from '../../domain/library/types';
import { useAppStore } from '../../hooks/useStores';

export type OpenItem = Pick<MediaItem, 'id' | 'title' | 'folderId' | 'mediaType' | 'segStatus'>;

/** Selects only the fields that the Player shows, so that a position save renders nothing. */
export function useOpenItem(): OpenItem | null {
  const itemId = useAppStore('playback', (state) => state.itemId);
  return useAppStore(
    'library',
    useShallow(({ items }: Library) => {
      if (itemId === null || !(itemId in items)) return null;
      const { id, title, folderId, mediaType, segStatus } = items[itemId];
      return { id, title, folderId, mediaType, segStatus };
    }),
  );
}
