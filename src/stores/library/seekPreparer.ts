import { planItemUpdate } from '../../domain/library/applyChange';
import { getExtension } from '../../domain/library/fileNames';
import type { ItemChanges, MediaItem } from '../../domain/library/types';
import { hasInexactSeeking } from '../../domain/mp3/hasInexactSeeking';
import { REWRITTEN_FILE_EXTENSION, rewriteMp3 } from '../../domain/mp3/rewriteMp3';
import type { Mp3Source } from '../../domain/mp3/types';
import type { Services } from '../../services/Services';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { LibraryStore } from './libraryStore';
import { deleteStoredFiles, MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from './mediaFiles';
import { probeMedia } from './probeMedia';

/**
 * Checks how exactly an MP3 item at `uri` seeks, and replaces the app's own copy when it is inexact.
 * A linked file is only read. Never rejects: after a failure the item is unchanged.
 */
type PrepareSeeking = (item: MediaItem, uri: string) => Promise<void>;

export function createSeekPreparer(services: Services, library: LibraryStore): PrepareSeeking {
  const { audioAnalyzer, clock, fileStorage } = services;
  /** A failed job is not repeated before the next launch, because a player has the file by then. */
  const jobsByFile = new Map<string, Promise<void>>();

  function createSource(itemId: string, uri: string): Mp3Source {
    return {
      readBytes: (offset, byteCount) => fileStorage.readBytes(uri, offset, byteCount),
      async yieldControl() {
        await yieldToEventLoop(clock);
        if (!(itemId in library.getState().items)) throw new Error(`Item ${itemId} was deleted`);
      },
    };
  }

  /** Resolves to false when the item has been deleted or has another file by now. */
  async function saveResult({ id, fileUri }: MediaItem, changes: ItemChanges): Promise<boolean> {
    const change = await library
      .getState()
      .commitChange((current) =>
        current.items[id]?.fileUri === fileUri ? planItemUpdate(current, id, changes) : null,
      );
    return change !== null;
  }

  /** The MP3 is deleted only after this device has opened its replacement and the item refers to it. */
  async function replaceFile(item: MediaItem, source: Mp3Source): Promise<void> {
    const fileName = `${services.createId()}.${REWRITTEN_FILE_EXTENSION}`;
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${fileName}`;
    const fileUri = `${MEDIA_DIRECTORY}/${fileName}`;
    let isReplaced = false;
    try {
      const rewrite = await rewriteMp3(source, (bytes) =>
        fileStorage.appendBytes(temporaryPath, bytes),
      );
      const isPlayable =
        rewrite.ok &&
        (await probeMedia(audioAnalyzer, await fileStorage.resolveUri(temporaryPath))).ok;
      if (isPlayable) {
        await fileStorage.moveFile(temporaryPath, fileUri);
        isReplaced = await saveResult(item, { fileUri, seekAccuracy: 'exact' });
      } else {
        await saveResult(item, { seekAccuracy: 'inexact' });
      }
    } finally {
      await deleteStoredFiles(fileStorage, isReplaced ? [item.fileUri] : [temporaryPath, fileUri]);
    }
  }

  async function runJob(item: MediaItem, uri: string): Promise<void> {
    const source = createSource(item.id, uri);
    if (!(await hasInexactSeeking(source))) await saveResult(item, { seekAccuracy: 'exact' });
    else if (item.linked) await saveResult(item, { seekAccuracy: 'inexact' });
    else await replaceFile(item, source);
  }

  return async (item, uri) => {
    if (item.seekAccuracy !== 'unchecked' || getExtension(item.fileUri) !== 'mp3') return;
    const fileKey = `${item.id}/${item.sizeBytes}/${item.fileUri}`;
    const job = jobsByFile.get(fileKey) ?? runJob(item, uri).catch(() => undefined);
    jobsByFile.set(fileKey, job);
    await job;
  };
}
