import type { MediaType } from '../../domain/library/types';
import type { Waveform } from '../../domain/segmentation/types';

export type AnalysisErrorCode =
  'unreadable' | 'noAudioTrack' | 'noDecoder' | 'decodeFailed' | 'cancelled';

export class AnalysisError extends Error {
  constructor(
    readonly code: AnalysisErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'AnalysisError';
  }
}

export interface MediaProbe {
  mediaType: MediaType;
  durationMs: number;
}

export interface AnalysisOptions {
  /** `fraction` is in 0..1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reads media files off the JavaScript thread. Both methods reject with `AnalysisError`. */
export interface AudioAnalyzer {
  /** Resolves only when the platform has a decoder for the file's audio track. */
  probeMedia(uri: string): Promise<MediaProbe>;
  computeWaveform(uri: string, options?: AnalysisOptions): Promise<Waveform>;
}
