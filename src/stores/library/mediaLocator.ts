import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSentences } from '../../database/sentenceRepository';
import { encodePathSegment } from '../../domain/library/fileNames';
import { findLinkedRoot, type LinkedRoot } from '../../domain/library/folderTree';
import { planFileFound, planRootLoss } from '../../domain/library/linkAvailability';
import { planSentenceClamp } from '../../domain/library/planSentences';
import type { MediaItem } from '../../domain/library/types';
import type { DirectoryEntry, OpenDirectory } from '../../services/directoryAccess/DirectoryAccess';
import type { BaseDependencies } from '../createBaseStores';
import { describeRejection } from './describeProblems';
import type { LibraryStore } from './libraryStore';
import { probeMedia } from './probeMedia';
import { createSeekPreparer } from './seekPreparer';

export type MediaSource =
  { status: 'ready'; uri: string } | { status: 'unavailable' } | { status: 'unplayable' };

/** Turns stored, relative locations into URIs, and records what it learns about linked files. */
export interface MediaLocator {
  downloads: StoreApi<{ downloadingItemIds: ReadonlySet<string> }>;
  /** Resolves to null, and marks the tree unavailable, when the bookmark no longer resolves. */
  openLinkedRoot(root: LinkedRoot): Promise<OpenDirectory | null>;
  /** Downloads a cloud file. After `ready`, the item's `durationMs` is known. Never rejects. */
  locateMedia(itemId: string): Promise<MediaSource>;
}

const UNAVAILABLE: MediaSource = { status: 'unavailable' };

export function createMediaLocator(
  { services, connection, toast }: BaseDependencies,
  library: LibraryStore,
): MediaLocator {
  const { audioAnalyzer, directoryAccess, fileStorage } = services;
  const { commitChange, updateItem } = library.getState();
  const prepareSeeking = createSeekPreparer(services, library);
  const downloads: MediaLocator['downloads'] = createStore(() => ({
    downloadingItemIds: new Set<string>() as ReadonlySet<string>,
  }));

  async function openLinkedRoot(root: LinkedRoot): Promise<OpenDirectory | null> {
    const directory = await directoryAccess.resolveBookmark(root.bookmark).catch(() => null);
    // A full disk must not prevent playback. The next call repeats a write that failed.
    await commitChange((current) => {
      const folder = current.folders[root.id];
      // The folder can be deleted or relinked while its bookmark resolves.
      if (folder?.bookmark !== root.bookmark) return null;
      if (directory === null) return folder.available ? planRootLoss(current, root.id) : null;
      const { bookmark } = directory;
      return bookmark === folder.bookmark ? null : { folders: [{ ...folder, bookmark }] };
    }).catch(() => undefined);
    return directory;
  }

  /** A provider's URIs are opaque, so each level of `relativePath` is looked up by name. */
  async function findEntry(
    rootUri: string,
    relativePath: string,
  ): Promise<DirectoryEntry | undefined> {
    let entry: DirectoryEntry | undefined;
    for (const segment of relativePath.split('/')) {
      const entries = await directoryAccess.listDirectory(entry?.uri ?? rootUri);
      entry = entries.find((candidate) => encodePathSegment(candidate.name) === segment);
      if (!entry) break;
    }
    return entry;
  }

  async function downloadItem(itemId: string, uri: string): Promise<void> {
    const getOtherIds = (): string[] =>
      [...downloads.getState().downloadingItemIds].filter((id) => id !== itemId);
    downloads.setState({ downloadingItemIds: new Set([...getOtherIds(), itemId]) });
    try {
      await directoryAccess.downloadFile(uri);
    } catch (error) {
      toast.getState().showToast({ kind: 'error', message: t('storage.link.downloadFailed') });
      throw error;
    } finally {
      downloads.setState({ downloadingItemIds: new Set(getOtherIds()) });
    }
  }

  async function clampSentences(itemId: string, durationMs: number): Promise<void> {
    const sentences = await connection.runQuery((database) => readSentences(database, itemId));
    if (sentences.every((sentence) => sentence.endMs <= durationMs)) return;
    await commitChange((current) => planSentenceClamp(current, itemId, sentences, durationMs));
  }

  async function locateLinkedMedia(item: MediaItem): Promise<MediaSource> {
    const root = findLinkedRoot(library.getState().folders, item.folderId);
    const directory = root && (await openLinkedRoot(root));
    if (!directory) return UNAVAILABLE;
    const entry = await findEntry(directory.uri, item.fileUri);
    if (!entry) {
      await updateItem(item.id, { available: false });
      return UNAVAILABLE;
    }
    if (!entry.isDownloaded) await downloadItem(item.id, entry.uri);

    const result = await probeMedia(audioAnalyzer, entry.uri);
    if (!result.ok) {
      if (result.problem === 'tooLong') {
        toast
          .getState()
          .showToast({ kind: 'error', message: describeRejection('tooLong', item.fileName) });
      }
      return { status: 'unplayable' };
    }
    if (item.durationMs === null || !item.available || !item.downloaded) {
      const { mediaType, durationMs } = result.probe;
      if (item.durationMs === null) await clampSentences(item.id, durationMs);
      await commitChange((current) =>
        planFileFound(current, item.id, { mediaType, durationMs: item.durationMs ?? durationMs }),
      );
    }
    void prepareSeeking(item, entry.uri);
    return { status: 'ready', uri: entry.uri };
  }

  async function locateLocalMedia(item: MediaItem): Promise<MediaSource> {
    // This can replace the file, so it must finish before a player or the analyzer gets a URI.
    await prepareSeeking(item, await fileStorage.resolveUri(item.fileUri));
    const uri = await fileStorage.resolveUri(library.getState().items[item.id].fileUri);
    const firstByte = await fileStorage.readBytes(uri, 0, 1);
    return firstByte.length === 1 ? { status: 'ready', uri } : UNAVAILABLE;
  }

  return {
    downloads,
    openLinkedRoot,
    async locateMedia(itemId) {
      const item = library.getState().items[itemId];
      if (!item) return UNAVAILABLE;
      const source = await (item.linked ? locateLinkedMedia(item) : locateLocalMedia(item)).catch(
        () => UNAVAILABLE,
      );
      return itemId in library.getState().items ? source : UNAVAILABLE;
    },
  };
}
