import type { Waveform } from '../segmentation/types';

/** The learner's own reading of the sentence at `timeMs`. */
export interface Recording {
  id: string;
  itemId: string;
  timeMs: number;
  /** Relative to the app's directory. */
  fileUri: string;
  durationMs: number;
  waveform: Waveform;
  createdAt: string;
}
