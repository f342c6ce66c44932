import type { NumericRange } from '../numericRange';
import type { DetectionSettings } from './types';

export const DEFAULT_DETECTION_SETTINGS: DetectionSettings = { sensitivity: 50, minPauseMs: 300 };

export const SENSITIVITY_RANGE: NumericRange = { minimum: 0, maximum: 100, step: 1 };

/** The step is one waveform bucket: a finer one would not change the result. */
export const MIN_PAUSE_MS_RANGE: NumericRange = { minimum: 100, maximum: 1500, step: 20 };
