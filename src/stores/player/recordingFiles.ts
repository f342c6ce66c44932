import {
  deleteRecordings,
  insertRecording,
  readRecordingFileUris,
} from '../../database/recordingRepository';
import type { Recording } from '../../domain/practice/types';
import type { RecordedAudio } from '../../services/audioRecorder/AudioRecorder';
import type { ExternalFile } from '../../services/fileStorage/FileStorage';
import { createTaskQueue } from '../../utils/taskQueue';
import { deleteStoredFiles } from '../library/mediaFiles';
import type { PlayerDependencies } from './PlayerDependencies';

export const RECORDING_DIRECTORY = 'recordings';

export interface RecordingTarget {
  itemId: string;
  timeMs: number;
  /** The sentence's earlier recordings. */
  replacedIds: string[];
}

export interface RecordingFiles {
  /** After a rejection, the earlier recordings are unchanged. */
  saveRecording(audio: RecordedAudio, target: RecordingTarget): Promise<void>;
  removeRecordings(recordingIds: string[]): Promise<void>;
  discardAudio(audio: RecordedAudio): Promise<void>;
}

/** Keeps recording files and their rows in step. A file without a row is deleted. */
export function createRecordingFiles({
  connection,
  library,
  services,
}: PlayerDependencies): RecordingFiles {
  const { audioAnalyzer, clock, fileStorage } = services;
  // One task at a time, so that a file that is being saved is never taken for an orphan.
  const enqueueTask = createTaskQueue();

  async function deleteOrphanFiles(): Promise<void> {
    try {
      const files = await fileStorage.listFiles(RECORDING_DIRECTORY);
      if (files.length === 0) return;
      const recordedPaths = new Set(await connection.runQuery(readRecordingFileUris));
      const orphanPaths = files
        .map((file) => file.relativePath)
        .filter((relativePath) => !recordedPaths.has(relativePath));
      await deleteStoredFiles(fileStorage, orphanPaths);
    } catch (error) {
      console.warn('Deleting orphan recordings failed', error);
    }
  }

  function describeAudio({ uri, extension }: RecordedAudio): ExternalFile {
    return { uri, name: `recording.${extension}`, sizeBytes: null, isTemporaryCopy: true };
  }

  async function storeRecording(audio: RecordedAudio, target: RecordingTarget): Promise<void> {
    const id = services.createId();
    const fileUri = `${RECORDING_DIRECTORY}/${id}.${audio.extension}`;
    await fileStorage.copyFile(describeAudio(audio), fileUri);
    const waveform = await audioAnalyzer.computeWaveform(await fileStorage.resolveUri(fileUri));
    if (waveform.peaks.length === 0) throw new Error(`The recording ${fileUri} has no samples`);
    const recording: Recording = {
      id,
      itemId: target.itemId,
      timeMs: target.timeMs,
      fileUri,
      durationMs: waveform.peaks.length * waveform.bucketMs,
      waveform,
      createdAt: new Date(clock.getWallTimeMs()).toISOString(),
    };
    await connection.runTransaction(async (database) => {
      await deleteRecordings(database, target.replacedIds);
      await insertRecording(database, recording);
    });
  }

  void enqueueTask(deleteOrphanFiles);
  library.getState().addChangeListener(({ deletedItemIds }) => {
    if (deletedItemIds?.length) void enqueueTask(deleteOrphanFiles);
  });

  return {
    saveRecording: (audio, target) =>
      enqueueTask(() => storeRecording(audio, target).finally(deleteOrphanFiles)),
    removeRecordings: (recordingIds) =>
      enqueueTask(async () => {
        await connection.runTransaction((database) => deleteRecordings(database, recordingIds));
        await deleteOrphanFiles();
      }),
    discardAudio: (audio) => fileStorage.discardTemporaryCopy(describeAudio(audio)),
  };
}
