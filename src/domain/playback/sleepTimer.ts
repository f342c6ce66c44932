import type { NumericRange } from '../numericRange';

export const SLEEP_TIMER_PRESET_MINUTES = [15, 30, 45, 60, 90, 120] as const;
export const SLEEP_TIMER_MINUTES_RANGE: NumericRange = { minimum: 15, maximum: 120, step: 1 };
