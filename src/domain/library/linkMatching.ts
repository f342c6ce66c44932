import { joinPath } from './fileNames';
import type { LinkExclusion, MediaItem, ScannedFile } from './types';

type FileRecord = Omit<LinkExclusion, 'rootFolderId'>;

/** The paths of the root and of each directory down to the file's own. */
export function listDirectoryPaths({ directoryNames }: ScannedFile): string[] {
  const paths = [''];
  for (const name of directoryNames) paths.push(joinPath(paths[paths.length - 1], name));
  return paths;
}

export function createItemExclusion(
  rootFolderId: string,
  { fileUri, fileName, sizeBytes }: MediaItem,
): LinkExclusion {
  return { rootFolderId, relativePath: fileUri, fileName, sizeBytes };
}

/** Whether a linked file of `sizeBytes` has replaced the file of `item`. A size of 0 is unknown. */
export function hasNewContent(item: MediaItem, sizeBytes: number): boolean {
  return item.sizeBytes !== 0 && sizeBytes !== item.sizeBytes;
}

/** Pairs files with records by relative path, then by name and size. */
function matchRecords<Match extends FileRecord>(
  records: Match[],
  files: ScannedFile[],
): Map<ScannedFile, Match> {
  const filesByPath = new Map(files.map((file) => [file.relativePath, file]));
  const matches = new Map<ScannedFile, Match>();
  const unmatchedRecordsByIdentity = new Map<string, Match[]>();
  for (const record of records) {
    const file = filesByPath.get(record.relativePath);
    const identity = `${record.sizeBytes}/${record.fileName}`;
    if (file) matches.set(file, record);
    else if (unmatchedRecordsByIdentity.has(identity))
      unmatchedRecordsByIdentity.get(identity)?.push(record);
    else unmatchedRecordsByIdentity.set(identity, [record]);
  }
  for (const file of files.filter((candidate) => !matches.has(candidate))) {
    const record = unmatchedRecordsByIdentity
      .get(`${file.sizeBytes ?? 0}/${file.name.normalize('NFC')}`)
      ?.shift();
    if (record) matches.set(file, record);
  }
  return matches;
}

/**
 * Returns the files that belong in the library, in their order, each with its item or with null if
 * it is new. A file is left out when it matches an exclusion, or is new in an excluded directory.
 */
export function matchLinkedFiles(
  items: MediaItem[],
  exclusions: LinkExclusion[],
  files: ScannedFile[],
): { file: ScannedFile; item: MediaItem | null }[] {
  const excludedPaths = new Set(exclusions.map((exclusion) => exclusion.relativePath));
  const records: (FileRecord & { item?: MediaItem })[] = [
    ...exclusions,
    ...items.map((item) => ({
      relativePath: item.fileUri,
      fileName: item.fileName,
      sizeBytes: item.sizeBytes,
      item,
    })),
  ];
  const matches = matchRecords(records, files);

  return files
    .filter((file) => {
      const match = matches.get(file);
      return match
        ? match.item !== undefined
        : !listDirectoryPaths(file).some((path) => excludedPaths.has(path));
    })
    .map((file) => ({ file, item: matches.get(file)?.item ?? null }));
}
