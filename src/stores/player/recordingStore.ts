import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { readRecordings } from '../../database/recordingRepository';
import { findOwningIndex, findOwningIndices, getTimeKeyMs } from '../../domain/practice/timeKeys';
import type { Recording } from '../../domain/practice/types';
import type { PlaybackController } from './playbackController';
import type { PlayerDependencies } from './PlayerDependencies';
import { createRecordingCapture } from './recordingCapture';
import { createRecordingFiles } from './recordingFiles';
import { createRecordingPlayer } from './recordingPlayer';
import type { PlaybackStore, RecordingActivity, RecordingState, RecordingStore } from './types';

const IDLE: RecordingActivity = { kind: 'idle' };

export function createRecordingStore(
  dependencies: PlayerDependencies,
  controller: PlaybackController,
  playback: PlaybackStore,
): RecordingStore {
  const { connection, services, toast } = dependencies;
  const { auditionRange, pausePlayback } = playback.getState();
  const files = createRecordingFiles(dependencies);
  const recordingPlayer = createRecordingPlayer(services);
  /** The open item's recordings, newest first. */
  let recordings: Recording[] = [];

  const store = createStore<RecordingState>((set) => ({
    activity: IDLE,
    currentRecording: null,
    recordedIndices: [],
    isMicrophoneRefused: false,
    getPosition: recordingPlayer.getPosition,
    addPositionListener: recordingPlayer.addPositionListener,
    startRecording,
    stopRecording: () => capture.stopCapture(),
    playOriginal: () => playOriginal(false),
    playRecording: () => playRecording(false),
    playBoth: () => playOriginal(true),
    stopComparison,
    deleteRecording,
    dismissMicrophoneNotice: () => set({ isMicrophoneRefused: false }),
  }));
  const capture = createRecordingCapture(dependencies, store, files, loadRecordings);

  /** A merged sentence can own several recordings, of which it shows the newest. */
  function listCurrentRecordings(): Recording[] {
    const { sentences, sentenceIndex } = playback.getState();
    if (sentenceIndex < 0) return [];
    return recordings.filter(({ timeMs }) => findOwningIndex(sentences, timeMs) === sentenceIndex);
  }

  function publishRecordings(): void {
    const timesMs = recordings.map((recording) => recording.timeMs);
    store.setState({
      currentRecording: listCurrentRecordings()[0] ?? null,
      recordedIndices: findOwningIndices(playback.getState().sentences, timesMs),
    });
  }

  async function loadRecordings(): Promise<void> {
    const { itemId } = playback.getState();
    if (itemId === null) return;
    try {
      const stored = await connection.runQuery((database) => readRecordings(database, itemId));
      if (playback.getState().itemId === itemId) recordings = stored;
      publishRecordings();
    } catch (error) {
      console.warn(`Reading the recordings of item ${itemId} failed`, error);
    }
  }

  function stopComparison(): void {
    const { kind } = store.getState().activity;
    if (kind !== 'playingOriginal' && kind !== 'playingRecording') return;
    store.setState({ activity: IDLE });
    recordingPlayer.stopPlayback();
    if (kind === 'playingOriginal' && controller.getState().auditionEndMs !== null) pausePlayback();
  }

  /** Silences everything. Returns false while the microphone is in use. */
  function prepareActivity(): boolean {
    stopComparison();
    if (store.getState().activity.kind !== 'idle') return false;
    pausePlayback();
    return true;
  }

  async function startRecording(): Promise<void> {
    const { itemId } = playback.getState();
    if (itemId === null || controller.getState().sentenceIndex < 0 || !prepareActivity()) return;
    const { track, sentenceIndex } = controller.getState();
    const replacedIds = listCurrentRecordings().map((recording) => recording.id);
    await capture.startCapture({ itemId, timeMs: getTimeKeyMs(track, sentenceIndex), replacedIds });
  }

  function playOriginal(isPlayingBoth: boolean): void {
    const { sentenceRange } = controller.getState();
    if (!sentenceRange || !prepareActivity()) return;
    auditionRange(sentenceRange);
    // The playing-time limit can refuse the audition.
    if (controller.getState().auditionEndMs === null) return;
    store.setState({ activity: { kind: 'playingOriginal', isPlayingBoth } });
  }

  function playRecording(isPlayingBoth: boolean): void {
    const { currentRecording } = store.getState();
    if (!currentRecording || !prepareActivity()) return;
    store.setState({ activity: { kind: 'playingRecording', isPlayingBoth } });
    recordingPlayer.playRecording(currentRecording, playback.getState().volume, (hasFailed) => {
      store.setState({ activity: IDLE });
      if (!hasFailed) return;
      toast.getState().showToast({ kind: 'error', message: t('playback.recordingPlayFailed') });
    });
  }

  async function deleteRecording(): Promise<void> {
    stopComparison();
    const recordingIds = listCurrentRecordings().map((recording) => recording.id);
    await files.removeRecordings(recordingIds).catch(toast.getState().reportSaveFailure);
    await loadRecordings();
  }

  function stopActivity(): void {
    stopComparison();
    void capture.stopCapture();
  }

  function followAudition(): void {
    const { activity } = store.getState();
    const { auditionEndMs, phase } = controller.getState();
    if (activity.kind !== 'playingOriginal' || auditionEndMs !== null) return;
    store.setState({ activity: IDLE });
    const hasPlayedToEnd = phase.kind === 'stoppedAtEnd' || phase.kind === 'finished';
    if (hasPlayedToEnd && activity.isPlayingBoth) playRecording(true);
  }

  playback.subscribe((current, previous) => {
    if (current.itemId !== previous.itemId) {
      recordings = [];
      void loadRecordings();
    }
    const hasSentenceChanged =
      current.sentences !== previous.sentences || current.sentenceIndex !== previous.sentenceIndex;
    if (hasSentenceChanged) publishRecordings();
    if (hasSentenceChanged || (current.isRunning && !previous.isRunning)) stopActivity();
  });
  controller.addStateListener(followAudition);
  services.audioFocus.addLossListener(stopActivity);
  services.appLifecycle.addListener((visibility) => {
    // Android's permission prompt also sends the app to the background.
    const isRecording = store.getState().activity.kind === 'recording';
    if (visibility === 'background' && isRecording) void capture.stopCapture();
  });
  return store;
}
