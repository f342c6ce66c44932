import { createTextMatcher } from '../../utils/textSearch';
import { compareSortIndexes } from './ordering';
import type { Library, MediaItem } from './types';

type Items = Library['items'];

/** The items directly in a folder, in display order. */
export function listFolderItems(items: Items, folderId: string): MediaItem[] {
  return Object.values(items)
    .filter((item) => item.folderId === folderId)
    .sort(compareSortIndexes);
}

export function findNextAvailableItem(items: Items, itemId: string): MediaItem | null {
  const currentItem = items[itemId];
  if (!currentItem) return null;
  const siblings = listFolderItems(items, currentItem.folderId);
  return siblings.slice(siblings.indexOf(currentItem) + 1).find((item) => item.available) ?? null;
}

/** The available item that was played last. */
export function findContinueItem(items: Items): MediaItem | null {
  let latestItem: MediaItem | null = null;
  for (const item of Object.values(items)) {
    if (item.available && (item.lastPlayedAt ?? '') > (latestItem?.lastPlayedAt ?? '')) {
      latestItem = item;
    }
  }
  return latestItem;
}

/** The items whose title contains every word of `query`, by folder and then in display order. */
export function searchItems({ folders, items }: Library, query: string): MediaItem[] {
  if (query.trim() === '') return [];
  const matchesQuery = createTextMatcher(query);
  return Object.values(items)
    .filter((item) => matchesQuery(item.title))
    .sort(
      (left, right) =>
        compareSortIndexes(folders[left.folderId], folders[right.folderId]) ||
        compareSortIndexes(left, right),
    );
}
