import { getBaseName } from './fileNames';

interface Sortable {
  id: string;
  sortIndex: number;
}

const naturalCollator = new Intl.Collator(undefined, { numeric: true });

/** Orders files as "1", "2", "10", and "Unit 1.mp3" before "Unit 1 extra.mp3". */
export function sortByFileName<File extends { name: string }>(files: File[]): File[] {
  return files
    .map((file) => ({ file, baseName: getBaseName(file.name) }))
    .sort(
      (left, right) =>
        naturalCollator.compare(left.baseName, right.baseName) ||
        naturalCollator.compare(left.file.name, right.file.name),
    )
    .map(({ file }) => file);
}

export function compareSortIndexes(left: Sortable, right: Sortable): number {
  return (
    left.sortIndex - right.sortIndex || Number(left.id > right.id) - Number(left.id < right.id)
  );
}

/** A sort index after that of every entity in `entities`. */
export function getNextSortIndex(entities: Readonly<Record<string, Sortable>>): number {
  return Object.values(entities).reduce((next, entity) => Math.max(next, entity.sortIndex + 1), 0);
}
