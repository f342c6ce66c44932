/** Read-only access to a stored or linked file. */
export interface Mp3Source {
  /** Resolves to fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Awaited between slices of work. Its rejection cancels the operation. */
  yieldControl(): Promise<void>;
}

export interface FrameHeader {
  sampleRate: number;
  channelCount: number;
  samplesPerFrame: number;
  bitsPerSecond: number;
  /** The size of the whole frame, including this header. */
  sizeBytes: number;
}

/** The first frame of most files: it holds the encoder's metadata and no audio. */
export interface InfoFrame {
  /** True for a Xing or VBRI frame, whose coarse table the players seek by. */
  hasSeekTable: boolean;
  frameCount: number | null;
  /** Decoded samples to discard before the audio starts. */
  leadingSampleCount: number;
  /** Decoded samples to discard after the audio ends. */
  trailingSampleCount: number;
}

export type Mp3Problem =
  | 'notMp3'
  /** The sample rate or channel count changes within the file. */
  | 'mixedFormats'
  /** Too much of the file is neither an MP3 frame nor a tag; a rewrite could drop content. */
  | 'unrecognizedData';
