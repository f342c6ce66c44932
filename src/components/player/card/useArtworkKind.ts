import { useAppStore } from '../../../hooks/useStores';

export type ArtworkKind = 'waveform' | 'recorder' | 'comparison';

/** A comparison gives way to the waveform while a playback mode is running. */
export function useArtworkKind(): ArtworkKind {
  const activityKind = useAppStore('recording', (state) => state.activity.kind);
  const hasRecording = useAppStore('recording', (state) => state.currentRecording !== null);
  const isRunning = useAppStore('playback', (state) => state.isRunning);

  if (activityKind === 'recording' || activityKind === 'saving') return 'recorder';
  const isModeRunning = isRunning && activityKind !== 'playingOriginal';
  return hasRecording && !isModeRunning ? 'comparison' : 'waveform';
}
