import { AnalysisError, type AudioAnalyzer } from '../../src/services/audioAnalyzer/AudioAnalyzer';
import type { Database } from '../../src/services/database/Database';
import { FileError, type FileStorage } from '../../src/services/fileStorage/FileStorage';
import type { MediaPlayerProvider } from '../../src/services/mediaPlayer/MediaPlayer';
import type { Services } from '../../src/services/Services';
import { waitWhileStalled, type Faults, type FaultStore } from './faults';

const STALLED_PROGRESS_FRACTION = 0.62;
const NEWER_DATABASE_VERSION = 9999;

function injectCopyFaults(fileStorage: FileStorage, faults: FaultStore): FileStorage {
  return {
    ...fileStorage,
    async copyFile(source, relativePath, options) {
      function getFault(): Faults['copy'] {
        const { copy, copyFileName } = faults.getState();
        return copyFileName === null || copyFileName === source.name ? copy : 'none';
      }
      if (getFault() === 'stalled') {
        options?.onProgress?.(Math.round((source.sizeBytes ?? 0) * STALLED_PROGRESS_FRACTION));
        await waitWhileStalled(faults, () => getFault() === 'stalled', options?.signal);
      }
      const fault = getFault();
      if (fault === 'ioFailed' || fault === 'outOfSpace') {
        throw new FileError(fault, `The copy fault is "${fault}".`);
      }
      return fileStorage.copyFile(source, relativePath, options);
    },
  };
}

function injectAnalysisFaults(analyzer: AudioAnalyzer, faults: FaultStore): AudioAnalyzer {
  const isStalled = (): boolean => faults.getState().analysis === 'stalled';
  return {
    ...analyzer,
    async computeWaveform(uri, options) {
      if (isStalled()) options?.onProgress?.(STALLED_PROGRESS_FRACTION);
      await waitWhileStalled(faults, isStalled, options?.signal);
      if (faults.getState().analysis === 'failed') {
        throw new AnalysisError('decodeFailed', 'The analysis fault is "failed".');
      }
      return analyzer.computeWaveform(uri, options);
    },
  };
}

function injectLoadFaults(provider: MediaPlayerProvider, faults: FaultStore): MediaPlayerProvider {
  return {
    ...provider,
    createPlayer(mediaType) {
      const player = provider.createPlayer(mediaType);
      return {
        ...player,
        async loadSource(uri) {
          await player.loadSource(uri);
          await waitWhileStalled(faults, () => faults.getState().mediaLoad === 'stalled');
          if (faults.getState().mediaLoad === 'failed') {
            throw new Error('The mediaLoad fault is "failed".');
          }
        },
      };
    },
  };
}

async function openFaultyDatabase(services: Services, faults: FaultStore): Promise<Database> {
  await waitWhileStalled(faults, () => faults.getState().databaseOpen === 'stalled');
  const { databaseOpen } = faults.getState();
  if (databaseOpen === 'failed') throw new Error('The databaseOpen fault is "failed".');

  const database = await services.openDatabase();
  return {
    ...database,
    queryRows: (sql, parameters) =>
      databaseOpen === 'newerVersion' && sql === 'PRAGMA user_version'
        ? database.queryRows(`SELECT ${NEWER_DATABASE_VERSION} AS user_version`)
        : database.queryRows(sql, parameters),
    async runStatement(sql, parameters) {
      if (faults.getState().databaseWrite === 'failed') {
        throw new Error('The databaseWrite fault is "failed".');
      }
      await database.runStatement(sql, parameters);
    },
  };
}

/** Wraps `services` so that each call obeys the current `faults`. */
export function injectFaults(services: Services, faults: FaultStore): Services {
  const { audioFocus, audioRecorder, remoteControls } = services;
  const isGranted = (name: keyof Faults): boolean => faults.getState()[name] === 'granted';
  return {
    ...services,
    audioAnalyzer: injectAnalysisFaults(services.audioAnalyzer, faults),
    audioFocus: {
      ...audioFocus,
      acquireFocus: async () => isGranted('audioFocus') && audioFocus.acquireFocus(),
    },
    audioRecorder: {
      ...audioRecorder,
      requestPermission: async () => isGranted('microphone') && audioRecorder.requestPermission(),
    },
    fileStorage: injectCopyFaults(services.fileStorage, faults),
    mediaPlayerProvider: injectLoadFaults(services.mediaPlayerProvider, faults),
    openDatabase: () => openFaultyDatabase(services, faults),
    remoteControls: {
      ...remoteControls,
      requestPermission: async () =>
        isGranted('notifications') && remoteControls.requestPermission(),
    },
  };
}
