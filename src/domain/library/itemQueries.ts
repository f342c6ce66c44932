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

/** Ignores letter case, Latin accents and character width. */
function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The items whose title contains every word of `query`, by folder and then in display order. */
export function searchItems({ folders, items }: Library, query: string): MediaItem[] {
  const words = foldSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  return Object.values(items)
    .filter((item) => {
      const title = foldSearchText(item.title);
      return words.every((word) => title.includes(word));
    })
    .sort(
      (left, right) =>
        compareSortIndexes(folders[left.folderId], folders[right.folderId]) ||
        compareSortIndexes(left, right),
    );
}
