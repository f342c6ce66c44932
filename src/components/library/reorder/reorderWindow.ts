import { clamp } from '../../../utils/clamp';

/** A sortable list mounts every row, so a larger folder is reordered one window at a time. */
export const WINDOW_SIZE = 100;
/** Consecutive windows overlap, so that an item can be dragged from one into the next. */
export const WINDOW_STEP = WINDOW_SIZE / 2;

export function clampWindowStart(startIndex: number, itemCount: number): number {
  return clamp(startIndex, 0, Math.max(0, itemCount - WINDOW_SIZE));
}

/** Returns a copy of `values` with the value at `fromIndex` moved to `toIndex`. */
export function moveValue<Value>(
  values: readonly Value[],
  fromIndex: number,
  toIndex: number,
): Value[] {
  const movedValues = [...values];
  movedValues.splice(toIndex, 0, ...movedValues.splice(fromIndex, 1));
  return movedValues;
}
