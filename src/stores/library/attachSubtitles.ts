import { t } from 'i18next';

import { splitIntoBatches } from '../../domain/library/batches';
import { MAX_DURATION_MS } from '../../domain/library/limits';
import { hasAuthoredSentences, planSentenceReplacement } from '../../domain/library/planSentences';
import type { Library, LibraryChange, MediaItem } from '../../domain/library/types';
import type { Sentence } from '../../domain/segmentation/types';
import type { LibraryDependencies } from './dependencies';
import type { EntryList, ImportEntry } from './importEntries';
import { readSubtitleFile } from './readSubtitleFile';

export interface SubtitleAttachment {
  entry: ImportEntry;
  itemId: string;
}

interface ParsedAttachment extends SubtitleAttachment {
  sentences: Sentence[];
}

/** A cloud file is not downloaded for its duration: the sentences are clamped when it opens. */
async function resolveDurationMs(
  { library, locator }: LibraryDependencies,
  item: MediaItem,
): Promise<number> {
  if (item.durationMs === null && item.downloaded) await locator.locateMedia(item.id);
  return library.getState().items[item.id]?.durationMs ?? MAX_DURATION_MS;
}

function confirmReplacement({ dialog }: LibraryDependencies, items: MediaItem[]): Promise<boolean> {
  return dialog.getState().requestConfirmation({
    kind: 'destructive',
    title: t('subtitles.replaceTitle'),
    message:
      items.length === 1
        ? t('subtitles.replaceMessage', { title: items[0].title })
        : t('subtitles.replaceManyMessage', { count: items.length }),
    confirmLabel: t('subtitles.replaceConfirm'),
  });
}

/** Resolves to no value when the item is gone or the file is malformed, which its entry shows. */
async function parseAttachment(
  dependencies: LibraryDependencies,
  entryList: EntryList,
  { entry, itemId }: SubtitleAttachment,
): Promise<ParsedAttachment[]> {
  const { services, library } = dependencies;
  const item = library.getState().items[itemId];
  if (!item) return [];
  if (entry.file.isDownloaded === false) {
    // A failed download makes the read fail, which reports it.
    await services.directoryAccess.downloadFile(entry.file.uri).catch(() => undefined);
  }
  const durationMs = await resolveDurationMs(dependencies, item);
  const result = await readSubtitleFile(services.fileStorage, entry.file, durationMs);
  if (result.ok) return [{ entry, itemId, sentences: result.sentences }];
  entryList.updateEntry(entry.id, { status: 'subtitleMalformed', error: result.error });
  return [];
}

/** Leaves out an item with subtitles or edits that the learner has not agreed to replace. */
function planAttachments(
  library: Library,
  attachments: ParsedAttachment[],
  replaceableIds: ReadonlySet<string>,
): LibraryChange | null {
  const changes = attachments.flatMap(({ itemId, sentences }) => {
    const item = library.items[itemId];
    if (item && hasAuthoredSentences(item) && !replaceableIds.has(itemId)) return [];
    return planSentenceReplacement(library, itemId, sentences, { segSource: 'subtitle' }) ?? [];
  });
  if (changes.length === 0) return null;
  return {
    items: changes.flatMap((change) => change.items ?? []),
    contents: changes.flatMap((change) => change.contents ?? []),
  };
}

async function attachBatch(
  dependencies: LibraryDependencies,
  entryList: EntryList,
  attachments: SubtitleAttachment[],
  replaceableIds: ReadonlySet<string>,
): Promise<void> {
  const parsedAttachments: ParsedAttachment[] = [];
  for (const attachment of attachments) {
    parsedAttachments.push(...(await parseAttachment(dependencies, entryList, attachment)));
  }
  const change = await dependencies.library
    .getState()
    .commitChange((current) => planAttachments(current, parsedAttachments, replaceableIds));
  const attachedIds = new Set(change?.items?.map((item) => item.id));
  for (const { entry, itemId } of parsedAttachments) {
    if (attachedIds.has(itemId))
      entryList.updateEntry(entry.id, { status: 'subtitleAttached', itemId });
  }
}

/**
 * Needs full access. Asks once before it replaces subtitles or manual edits; after a refusal it
 * attaches only the files that replace neither. Never rejects.
 */
export async function attachSubtitles(
  dependencies: LibraryDependencies,
  entryList: EntryList,
  attachments: SubtitleAttachment[],
): Promise<void> {
  const { library, paywall, toast } = dependencies;
  if (attachments.length === 0 || !(await paywall.getState().requestFullAccess('editing'))) return;
  const authoredItems = attachments
    .flatMap(({ itemId }) => library.getState().items[itemId] ?? [])
    .filter(hasAuthoredSentences);
  const isConfirmed =
    authoredItems.length > 0 && (await confirmReplacement(dependencies, authoredItems));
  const replaceableIds = new Set(isConfirmed ? authoredItems.map((item) => item.id) : []);

  try {
    for (const batch of splitIntoBatches(attachments)) {
      await attachBatch(dependencies, entryList, batch, replaceableIds);
    }
  } catch (error) {
    toast.getState().reportSaveFailure(error);
  }
}

/** One offer per item: of "lesson1.en.srt" and "lesson1.fr.srt", the second stays offered. */
export function listOfferedAttachments(entries: Iterable<ImportEntry>): SubtitleAttachment[] {
  const attachmentsByItemId = new Map<string, SubtitleAttachment>();
  for (const entry of entries) {
    if (entry.status === 'subtitleOffered' && !attachmentsByItemId.has(entry.itemId)) {
      attachmentsByItemId.set(entry.itemId, { entry, itemId: entry.itemId });
    }
  }
  return [...attachmentsByItemId.values()];
}

/** The learner can then pick another item for each of those files. */
export function withdrawOffers(entryList: EntryList, deletedItemIds: ReadonlySet<string>): void {
  for (const entry of entryList.store.getState().entries.values()) {
    if (entry.status === 'subtitleOffered' && deletedItemIds.has(entry.itemId)) {
      entryList.updateEntry(entry.id, { status: 'subtitleUnmatched' });
    }
  }
}
