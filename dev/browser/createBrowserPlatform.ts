import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppLifecycle } from '../../src/services/appLifecycle/createAppLifecycle';
import { createExpoAudioRecorder } from '../../src/services/audioRecorder/createExpoAudioRecorder';
import type { Clock } from '../../src/services/clock/Clock';
import { openSqliteDatabase } from '../../src/services/database/openSqliteDatabase';
import { createDocumentFilePicker } from '../../src/services/filePicker/createDocumentFilePicker';
import { createExpoMediaPlayerProvider } from '../../src/services/mediaPlayer/createExpoMediaPlayerProvider';
import type { Unsubscribe } from '../../src/utils/eventEmitter';
import type { DevPlatform, LaunchOptions } from '../DevPlatform';
import { createBrowserAudioAnalyzer } from './createBrowserAudioAnalyzer';
import { createBrowserBrightness } from './createBrowserBrightness';
import { createBrowserDirectoryAccess } from './createBrowserDirectoryAccess';
import { APP_DIRECTORY, createBrowserFileStorage } from './createBrowserFileStorage';
import { externalDrive } from './externalDrive';
import { keepVideoMounted } from './keepVideoMounted';
import { deleteEntry } from './privateFileSystem';

const browserClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

// A browser has no lock screen, calls or share sheet. The dev controls record these requests and
// supply these events.
const ignoreRequest = (): void => undefined;
const grantRequest = (): Promise<boolean> => Promise.resolve(true);
const ignoreListener = (): Unsubscribe => ignoreRequest;

function readLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(location.search);
  return {
    shouldSeed: query.get('seed') !== 'none',
    isMenuVisible: query.get('menu') !== 'hidden',
    faults: JSON.parse(query.get('faults') ?? '{}'),
  };
}

/** A phone app neither zooms as a whole nor navigates or reloads on an overscroll. */
function disablePageGestures(): void {
  document.body.style.touchAction = 'pan-x pan-y';
  document.documentElement.style.touchAction = 'pan-x pan-y';
  document.documentElement.style.overscrollBehavior = 'none';
}

/** The Expo players drop the promise of `play`, which rejects when a pause follows at once. */
function ignoreInterruptedPlay(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playMedia() {
    return play.call(this).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  };
}

export function createBrowserPlatform(): DevPlatform {
  ignoreInterruptedPlay();
  disablePageGestures();
  return {
    launchOptions: readLaunchOptions(),
    externalDrive,
    deleteAppFiles: () => deleteEntry(APP_DIRECTORY),
    services: {
      appLifecycle: createAppLifecycle(),
      audioAnalyzer: createBrowserAudioAnalyzer(),
      audioFocus: {
        acquireFocus: grantRequest,
        releaseFocus: ignoreRequest,
        addLossListener: ignoreListener,
      },
      audioRecorder: createExpoAudioRecorder(),
      brightness: createBrowserBrightness(),
      clock: browserClock,
      directoryAccess: createBrowserDirectoryAccess(),
      display: { setOrientationLock: ignoreRequest, setKeepAwake: ignoreRequest },
      filePicker: createDocumentFilePicker(),
      fileStorage: createBrowserFileStorage(),
      haptics: { playHaptic: ignoreRequest },
      incomingFiles: { addListener: ignoreListener },
      keyValueStore: AsyncStorage,
      mediaPlayerProvider: keepVideoMounted(createExpoMediaPlayerProvider()),
      remoteControls: {
        requestPermission: grantRequest,
        showNowPlaying: ignoreRequest,
        clearNowPlaying: ignoreRequest,
        addCommandListener: ignoreListener,
      },
      createId: () => crypto.randomUUID(),
      openDatabase: openSqliteDatabase,
      openSystemSettings: ignoreRequest,
    },
  };
}
