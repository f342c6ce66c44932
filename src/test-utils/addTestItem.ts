import { createFolder, createItem } from '../domain/library/createEntities';
import { getNextSortIndex } from '../domain/library/ordering';
import { getStoredPath, MEDIA_DIRECTORY } from '../stores/library/mediaFiles';
import { createTestWaveform } from './FakeFileSystem';

const SPEECH_MARGIN_MS = 200;

/**
 * Puts a playable, analyzed item at the end of `folderId`, which is created if needed, and returns
 * it. With `sentences: null` the item is unsegmented and has no waveform; opening it analyzes it,
 * unless `audioAnalyzer.decodeGate` is paused. Other options override fields of the item.
 */
export async function addTestItem(
  { services, stores },
  {
    sentences = [],
    durationMs = sentences?.at(-1)?.endMs ?? 10_000,
    waveform = createTestWaveform(
      durationMs,
      sentences?.map(({ startMs, endMs }) => ({
        startMs: startMs + SPEECH_MARGIN_MS,
        endMs: endMs - SPEECH_MARGIN_MS,
      })),
    ),
    folderId = 'test-folder',
    mediaType = 'audio',
    ...fields
  } = {},
) {
  const id = fields.id ?? services.createId();
  const fileName = `${fields.title ?? id}.${mediaType === 'audio' ? 'mp3' : 'mp4'}`;
  const fileUri = getStoredPath(MEDIA_DIRECTORY, id, fileName);
  const createdAt = new Date(services.clock.getWallTimeMs()).toISOString();
  services.fileSystem.addStoredFile(fileUri, { mediaType, durationMs, waveform });

  await stores.library.getState().commitChange(({ folders, items }) => ({
    folders: folders[folderId]
      ? []
      : [
          createFolder({
            id: folderId,
            name: folderId,
            parentId: null,
            sortIndex: getNextSortIndex(folders),
            createdAt,
          }),
        ],
    items: [
      createItem({
        ...{ id, folderId, fileName, fileUri, mediaType, durationMs, createdAt },
        sizeBytes: 1000,
        sortIndex: getNextSortIndex(items),
        ...(sentences && {
          segStatus: 'ready',
          sentenceCount: sentences.length,
          hasWaveform: waveform !== null,
          // Only subtitles give an item sentences before it has a waveform.
          segSource: waveform === null ? 'subtitle' : 'auto',
        }),
        ...fields,
      }),
    ],
    contents: sentences ? [{ itemId: id, sentences, waveform }] : [],
  }));
  return stores.library.getState().items[id];
}
