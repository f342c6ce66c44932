import type { Library, LibraryChange } from '../domain/library/types';
import type { Database } from '../services/database/Database';
import { readFolders, writeFolders } from './folderRepository';
import { readItems, writeItems } from './itemRepository';
import { writeExclusions } from './linkRepository';
import { deleteRows } from './rowStatements';
import { writeSentences } from './sentenceRepository';
import { writeWaveform } from './waveformRepository';

export async function readLibrary(database: Database): Promise<Library> {
  const folders = await readFolders(database);
  const items = await readItems(database);
  return {
    folders: Object.fromEntries(folders.map((folder) => [folder.id, folder])),
    items: Object.fromEntries(items.map((item) => [item.id, item])),
  };
}

export async function writeLibraryChange(database: Database, change: LibraryChange): Promise<void> {
  await writeFolders(database, change.folders ?? []);
  await writeItems(database, change.items ?? []);
  await writeExclusions(database, change.exclusions ?? []);
  await deleteRows(database, 'mediaItems', change.deletedItemIds ?? []);
  await deleteRows(database, 'folders', change.deletedFolderIds ?? []);

  for (const { itemId, sentences, waveform } of change.contents ?? []) {
    if (sentences) await writeSentences(database, itemId, sentences);
    if (waveform) await writeWaveform(database, itemId, waveform);
  }
}
