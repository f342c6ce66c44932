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

/** The number of statements does not depend on the number of rows in `change`. */
export async function writeLibraryChange(database: Database, change: LibraryChange): Promise<void> {
  await writeFolders(database, change.folders ?? []);
  await writeItems(database, change.items ?? []);
  await writeExclusions(database, change.exclusions ?? []);
  await deleteRows(database, 'mediaItems', change.deletedItemIds ?? []);
  await deleteRows(database, 'folders', change.deletedFolderIds ?? []);

  const { content } = change;
  if (content?.sentences) await writeSentences(database, content.itemId, content.sentences);
  if (content?.waveform) await writeWaveform(database, content.itemId, content.waveform);
}
