import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { createAppLifecycle } from './appLifecycle/createAppLifecycle';
import { createNativeAudioAnalyzer } from './audioAnalyzer/createNativeAudioAnalyzer';
import { createNativeAudioFocus } from './audioFocus/createNativeAudioFocus';
import { createExpoAudioRecorder } from './audioRecorder/createExpoAudioRecorder';
import { createStoreBilling } from './billing/createStoreBilling';
import { createNativeBrightness } from './brightness/createNativeBrightness';
import { createNativeClock } from './clock/createNativeClock';
import { openSqliteDatabase } from './database/openSqliteDatabase';
import { createNativeDirectoryAccess } from './directoryAccess/createNativeDirectoryAccess';
import { createNativeDisplay } from './display/createNativeDisplay';
import { createDocumentFilePicker } from './filePicker/createDocumentFilePicker';
import { createNativeFileStorage } from './fileStorage/createNativeFileStorage';
import { createExpoHaptics } from './haptics/createExpoHaptics';
import { createNativeIncomingFiles } from './incomingFiles/createNativeIncomingFiles';
import { createExpoMediaPlayerProvider } from './mediaPlayer/createExpoMediaPlayerProvider';
import { createNativeRemoteControls } from './remoteControls/createNativeRemoteControls';
import type { Services } from './Services';

/** The phone's services. Call it once, from an entry point. */
export function createNativeServices(): Services {
  const clock = createNativeClock();
  return {
    appLifecycle: createAppLifecycle(),
    audioAnalyzer: createNativeAudioAnalyzer(),
    audioFocus: createNativeAudioFocus(),
    audioRecorder: createExpoAudioRecorder(),
    billing: createStoreBilling(),
    brightness: createNativeBrightness(),
    clock,
    directoryAccess: createNativeDirectoryAccess(),
    display: createNativeDisplay(),
    filePicker: createDocumentFilePicker(),
    fileStorage: createNativeFileStorage(),
    haptics: createExpoHaptics(),
    incomingFiles: createNativeIncomingFiles(),
    keyValueStore: AsyncStorage,
    mediaPlayerProvider: createExpoMediaPlayerProvider(),
    remoteControls: createNativeRemoteControls(clock),
    createId: randomUUID,
    openDatabase: openSqliteDatabase,
    openSystemSettings() {
      Linking.openSettings().catch(console.warn);
    },
  };
}
