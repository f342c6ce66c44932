import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder as ExpoAudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import { setAudioSessionMode } from '../audioSession/setAudioSessionMode';
import type { AudioRecorder } from './AudioRecorder';

const FILE_EXTENSION = 'm4a';

/** expo-audio offers its recorder only as a hook or as a class, whose name depends on the build. */
function createNativeRecorder(): ExpoAudioRecorder {
  const { sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  const options = {
    extension: `.${FILE_EXTENSION}`,
    mimeType: 'audio/mp4',
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    // The constructor takes the platform's options at the top level.
    ...(Platform.OS === 'ios' ? ios : android),
  };
  const Recorder: typeof ExpoAudioRecorder =
    AudioModule.AudioRecorder ?? Reflect.get(AudioModule, 'AudioRecorderWeb');
  return new Recorder(options);
}

export function createExpoAudioRecorder(): AudioRecorder {
  let recorder: ExpoAudioRecorder | null = null;

  async function releaseRecorder(): Promise<void> {
    recorder?.release();
    recorder = null;
    await setAudioSessionMode('playback');
  }

  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    async startRecording() {
      if (recorder) throw new Error('startRecording was called during a recording.');
      try {
        const nextRecorder = createNativeRecorder();
        recorder = nextRecorder;
        await setAudioSessionMode('recording');
        await nextRecorder.prepareToRecordAsync();
        nextRecorder.record();
      } catch (error) {
        await releaseRecorder();
        throw error;
      }
    },
    async stopRecording() {
      const activeRecorder = recorder;
      if (!activeRecorder) throw new Error('stopRecording was called without a recording.');
      try {
        await activeRecorder.stop();
        if (!activeRecorder.uri) throw new Error('The recorder produced no file.');
        return { uri: activeRecorder.uri, extension: FILE_EXTENSION };
      } finally {
        await releaseRecorder();
      }
    },
  };
}
