import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createExpoAudioRecorder } from '../createExpoAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function createFixture() {
  const nativeRecorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => nativeRecorder);
  return { recorder: createExpoAudioRecorder(), nativeRecorder };
}

const getRecordingModeHistory = () =>
  jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);

test('stopping returns the recorded file', async () => {
  const { recorder } = createFixture();
  await recorder.startRecording();

  const recording = await recorder.stopRecording();

  expect(recording).toEqual({ uri: 'file:///cache/recording.m4a', extension: 'm4a' });
});

test.each([
  ['ios', 'aac '],
  ['android', 'mpeg4'],
])('on %s the recorder receives the format %p at the top level', async (platform, outputFormat) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createFixture().recorder.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(expect.objectContaining({ outputFormat }));
});

test('the audio session allows recording only during the recording', async () => {
  const { recorder } = createFixture();

  await recorder.startRecording();
  await recorder.stopRecording();

  expect(getRecordingModeHistory()).toEqual([true, false]);
});

test('a failed start returns the audio session to playback', async () => {
  const { recorder, nativeRecorder } = createFixture();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone in use'));

  await expect(recorder.startRecording()).rejects.toThrow('Microphone in use');

  expect(getRecordingModeHistory()).toEqual([true, false]);
});

test('a failed stop returns the audio session to playback', async () => {
  const { recorder, nativeRecorder } = createFixture();
  nativeRecorder.stop.mockRejectedValue(new Error('Disk full'));
  await recorder.startRecording();

  await expect(recorder.stopRecording()).rejects.toThrow('Disk full');

  expect(getRecordingModeHistory()).toEqual([true, false]);
});

test('a second start is refused and leaves the recording running', async () => {
  const { recorder, nativeRecorder } = createFixture();
  await recorder.startRecording();

  await expect(recorder.startRecording()).rejects.toThrow('during a recording');

  expect(nativeRecorder.release).not.toHaveBeenCalled();
});
