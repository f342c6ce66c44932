import { getBaseName } from './fileNames';
import { compareSortIndexes } from './ordering';
import type { MediaItem } from './types';

const TAG_WORDS =
  'forced|default|arabic|chinese|english|french|german|italian|japanese|korean|portuguese|russian|spanish';
/** A trailing language tag or track flag, such as ".en", ".zh-cn", ".sdh" or ".forced". */
const TAG_PATTERN = new RegExp(`\\.(?:[a-z]{2,3}(?:[-_&][a-z0-9]{2,8})*|${TAG_WORDS})$`);

/** The media names that a subtitle file can belong to, most specific first. */
function listStems(subtitleName: string): string[] {
  let stem = getBaseName(subtitleName).toLowerCase();
  const stems = [stem];
  while (TAG_PATTERN.test(stem)) {
    stem = stem.replace(TAG_PATTERN, '');
    stems.push(stem);
  }
  return stems;
}

/** Returns the item for a subtitle file that lies in `folderId`, or null. */
type MatchSubtitle = (subtitleName: string, folderId: string | null) => MediaItem | null;

/** An item in the subtitle file's folder wins; an item elsewhere must be the only candidate. */
export function createSubtitleMatcher(items: MediaItem[]): MatchSubtitle {
  const itemsByStem = new Map<string, MediaItem[]>();
  const itemByFolderAndStem = new Map<string, MediaItem>();
  for (const item of [...items].sort(compareSortIndexes)) {
    // Some tools keep the media extension: "lesson1.mp3.srt".
    for (const stem of new Set([
      getBaseName(item.fileName).toLowerCase(),
      item.fileName.toLowerCase(),
    ])) {
      const candidates = itemsByStem.get(stem) ?? [];
      candidates.push(item);
      itemsByStem.set(stem, candidates);
      const key = `${item.folderId}/${stem}`;
      if (!itemByFolderAndStem.has(key)) itemByFolderAndStem.set(key, item);
    }
  }

  return (subtitleName, folderId) => {
    const stems = listStems(subtitleName);
    const [itemInFolder] = stems.flatMap(
      (stem) => itemByFolderAndStem.get(`${folderId}/${stem}`) ?? [],
    );
    const candidates = stems.map((stem) => itemsByStem.get(stem)).find(Boolean);
    return itemInFolder ?? (candidates?.length === 1 ? candidates[0] : null);
  };
}
