const MINIMUM_LEVEL_DBFS = -96;
export const MAXIMUM_LEVEL = 255;
export const LEVELS_PER_DB = MAXIMUM_LEVEL / -MINIMUM_LEVEL_DBFS;

/** Converts dBFS to the 0..255 scale of `Waveform.peaks`, without rounding or clamping. */
export function convertDbfsToLevel(dbfs: number): number {
  return (dbfs - MINIMUM_LEVEL_DBFS) * LEVELS_PER_DB;
}
