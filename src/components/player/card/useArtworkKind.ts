import { useAppStore } from '../../../hooks/useStores';

export type ArtworkKind = 'waveform' | 'recorder' | 'comparison' | 'finished';

/** A comparison gives way to the waveform while a playback mode is running. */
export function useArtworkKind(): ArtworkKind {
  const activityKind = useAppStore('recording', (state) => state.activity.kind);
  const hasRecording = useAppStore('recording', (state) => state.currentRecording !== null);
  const isRunning = useAppStore('playback', (state) => state.isRunning);
  const isFinished = useAppStore('playback', (state) => state.phase.kind === 'finished');

  if (activityKind === 'recording' || activityKind === 'saving') return 'recorder';
  const isModeRunning = isRunning && activityKind !== 'playingOriginal';
  if (hasRecording && !isModeRunning) return 'comparison';
  return isFinished ? 'finished' : 'waveform';
}
