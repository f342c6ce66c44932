import { createPhraseMatcher, createTextMatcher } from '../../utils/textSearch';
import { listFolderPath } from './folderTree';
import { listVisibleRows } from './libraryRows';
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

/** Every item, in the order of the tree. */
export function listAllItems(library: Library): MediaItem[] {
  return listVisibleRows(library, new Set(Object.keys(library.folders))).flatMap((row) =>
    row.kind === 'item' ? [row.item] : [],
  );
}

/**
 * The items whose folder path and title contain every word of `query`. Matches of the title alone
 * come first, then those of the whole phrase, so "Unit 3 Track 2" leads "Unit 2 Track 3".
 */
export function searchItems(library: Library, query: string): MediaItem[] {
  if (query.trim() === '') return [];
  const matchesWords = createTextMatcher(query);
  const matchesPhrase = createPhraseMatcher(query);
  const titleMatches: MediaItem[] = [];
  const phraseMatches: MediaItem[] = [];
  const wordMatches: MediaItem[] = [];
  for (const item of listAllItems(library)) {
    const folderNames = listFolderPath(library.folders, item.folderId).map(({ name }) => name);
    const pathText = [...folderNames, item.title].join(' ');
    if (!matchesWords(pathText)) continue;
    if (matchesWords(item.title)) titleMatches.push(item);
    else if (matchesPhrase(pathText)) phraseMatches.push(item);
    else wordMatches.push(item);
  }
  return [...titleMatches, ...phraseMatches, ...wordMatches];
}
