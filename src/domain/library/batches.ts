const MAX_BATCH_COUNT = 100;

/**
 * Each commit copies the library's item table, so one commit per file would be quadratic. Up to
 * `MAX_BATCH_COUNT` values, every batch has one value.
 */
export function splitIntoBatches<Value>(values: Value[]): Value[][] {
  const batchSize = Math.max(1, Math.ceil(values.length / MAX_BATCH_COUNT));
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}
