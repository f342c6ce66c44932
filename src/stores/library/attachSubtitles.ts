import { t } from 'i18next';

import { MAX_DURATION_MS } from '../../domain/library/limits';
import { hasAuthoredSentences, planSentenceReplacement } from '../../domain/library/planSentences';
import type { MediaItem } from '../../domain/library/types';
import type { LibraryDependencies } from './dependencies';
import type { EntryList, EntryProgress, ImportEntry, SourceFile } from './importEntries';
import { readSubtitleFile } from './readSubtitleFile';

export interface SubtitleAttachment {
  entry: ImportEntry;
  itemId: string;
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

/** Resolves to null when the item gained subtitles or edits that the learner was not asked about. */
async function attachFile(
  dependencies: LibraryDependencies,
  file: SourceFile,
  itemId: string,
  mayReplace: boolean,
): Promise<EntryProgress | null> {
  const { services, library } = dependencies;
  const item = library.getState().items[itemId];
  if (!item) return { status: 'subtitleUnmatched' };
  // A failed download makes the read fail, which reports it.
  if (file.isDownloaded === false)
    await services.directoryAccess.downloadFile(file.uri).catch(() => undefined);
  const result = await readSubtitleFile(
    services.fileStorage,
    file,
    await resolveDurationMs(dependencies, item),
  );
  if (!result.ok) return { status: 'subtitleMalformed', error: result.error };

  const change = await library.getState().commitChange((current) => {
    const currentItem = current.items[itemId];
    if (!currentItem || (hasAuthoredSentences(currentItem) && !mayReplace)) return null;
    return planSentenceReplacement(current, itemId, result.sentences, { segSource: 'subtitle' });
  });
  return change && { status: 'subtitleAttached', itemId };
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
    for (const { entry, itemId } of attachments) {
      const progress = await attachFile(
        dependencies,
        entry.file,
        itemId,
        replaceableIds.has(itemId),
      );
      if (progress) entryList.updateEntry(entry.id, progress);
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
