export type SegmentationStatus = 'none' | 'analyzing' | 'ready' | 'failed';
export type SegmentationSource = 'auto' | 'subtitle' | 'manual';

/** A half-open interval of media time, in integer milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/**
 * The sentences of an item are sorted and do not overlap. A sentence's index is its array index;
 * its id and item id exist only in the database.
 */
export interface Sentence extends TimeRange {
  text: string | null;
}

export interface Waveform {
  bucketMs: number;
  /** One RMS level per bucket: 0..255 maps linearly to -96..0 dBFS. */
  peaks: Uint8Array;
}

export interface DetectionSettings {
  sensitivity: number;
  minPauseMs: number;
}
