export interface RecordedAudio {
  /** A temporary file, which the caller copies into app storage. */
  uri: string;
  /** The file extension without a dot. */
  extension: string;
}

/** Records the microphone, one recording at a time. */
export interface AudioRecorder {
  /** Prompts at first use; resolves to whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<void>;
  /** Also returns the audio session to playback only. */
  stopRecording(): Promise<RecordedAudio>;
}
