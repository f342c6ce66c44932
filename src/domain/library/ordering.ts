interface Sortable {
  id: string;
  sortIndex: number;
}

const naturalCollator = new Intl.Collator(undefined, { numeric: true });

/** Orders "1", "2", "10". */
export function compareNaturally(left: string, right: string): number {
  return naturalCollator.compare(left, right);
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
