import { t } from 'i18next';

import type { CancelTimer } from '../../services/clock/Clock';
import type { PlayerDependencies } from './PlayerDependencies';
import type { RecordingFiles, RecordingTarget } from './recordingFiles';
import type { RecordingStore } from './types';

const MAXIMUM_RECORDING_MS = 120_000;
/** Anything shorter is a double tap, and must not replace the previous recording. */
const MINIMUM_RECORDING_MS = 300;

interface RecordingCapture {
  startCapture(target: RecordingTarget): Promise<void>;
  /** Saves a running recording, or cancels one that has not started. */
  stopCapture(): Promise<void>;
}

/** Drives the microphone through the activities `preparing`, `recording` and `saving`. */
export function createRecordingCapture(
  { library, services, toast }: PlayerDependencies,
  store: RecordingStore,
  files: RecordingFiles,
  onSaved: () => Promise<void>,
): RecordingCapture {
  const { audioRecorder, clock } = services;
  /** Null once the capture has been stopped or cancelled. */
  let activeTarget: RecordingTarget | null = null;
  let cancelTimeout: CancelTimer | undefined;

  /** Resolves to whether the recording has started. */
  async function startRecorder(): Promise<boolean> {
    const isGranted = await audioRecorder.requestPermission();
    store.setState({ isMicrophoneRefused: !isGranted });
    if (!isGranted || !activeTarget) return false;
    await audioRecorder.startRecording();
    if (!activeTarget) {
      await audioRecorder.stopRecording().then(files.discardAudio, () => undefined);
      return false;
    }
    // No await may separate the check above from this state, or `stopCapture` would miss both.
    cancelTimeout = clock.startTimer(MAXIMUM_RECORDING_MS, () => void stopCapture());
    store.setState({ activity: { kind: 'recording', startedAtMs: clock.getMonotonicTimeMs() } });
    return true;
  }

  async function startCapture(target: RecordingTarget): Promise<void> {
    activeTarget = target;
    store.setState({ activity: { kind: 'preparing' } });
    const hasStarted = await startRecorder().catch(() => {
      toast.getState().showToast({ kind: 'error', message: t('playback.recordingStartFailed') });
      return false;
    });
    if (!hasStarted) store.setState({ activity: { kind: 'idle' } });
  }

  async function stopCapture(): Promise<void> {
    const target = activeTarget;
    const { activity } = store.getState();
    activeTarget = null;
    if (!target || activity.kind !== 'recording') return;

    cancelTimeout?.();
    const isLongEnough = clock.getMonotonicTimeMs() - activity.startedAtMs >= MINIMUM_RECORDING_MS;
    const shouldSave = (): boolean => isLongEnough && target.itemId in library.getState().items;
    store.setState({ activity: { kind: 'saving' } });
    try {
      const audio = await audioRecorder.stopRecording();
      if (shouldSave()) await files.saveRecording(audio, target).then(onSaved);
      else await files.discardAudio(audio);
    } catch {
      if (shouldSave()) {
        toast.getState().showToast({ kind: 'error', message: t('playback.recordingSaveFailed') });
      }
    }
    store.setState({ activity: { kind: 'idle' } });
  }

  return { startCapture, stopCapture };
}
