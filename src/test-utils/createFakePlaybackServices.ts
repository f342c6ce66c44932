import { createEventEmitter } from '../utils/eventEmitter';
import { createPlayerFaults, FakeMediaPlayer } from './FakeMediaPlayer';

/** `faults` applies to every player, including those that already exist. */
function createMediaPlayerProvider(clock, fileSystem) {
  const players = [];
  const faults = createPlayerFaults();
  return {
    players,
    faults,
    createPlayer(mediaType) {
      players.push(new FakeMediaPlayer(mediaType, clock, fileSystem, faults));
      return players.at(-1);
    },
    VideoSurface: () => null,
  };
}

function createRemoteControls() {
  const commands = createEventEmitter();
  const remoteControls = {
    nowPlaying: null,
    requestPermission: jest.fn(async () => true),
    showNowPlaying: jest.fn((info) => void (remoteControls.nowPlaying = info)),
    clearNowPlaying: () => void (remoteControls.nowPlaying = null),
    addCommandListener: commands.addListener,
    sendCommand: commands.emitEvent,
  };
  return remoteControls;
}

function createAudioFocus() {
  const losses = createEventEmitter();
  const audioFocus = {
    isAvailable: true,
    isHeld: false,
    acquireFocus: async () => (audioFocus.isHeld = audioFocus.isAvailable),
    releaseFocus: () => void (audioFocus.isHeld = false),
    addLossListener: losses.addListener,
    reportLoss: losses.emitEvent,
  };
  return audioFocus;
}

/** A recording lasts as long as the fake clock ran. */
function createAudioRecorder(clock, fileSystem) {
  let startedAtMs = 0;
  const audioRecorder = {
    isRecording: false,
    requestPermission: jest.fn(async () => true),
    async startRecording() {
      if (audioRecorder.isRecording) throw new Error('A recording is already running');
      audioRecorder.isRecording = true;
      startedAtMs = clock.getMonotonicTimeMs();
    },
    async stopRecording() {
      if (!audioRecorder.isRecording) throw new Error('No recording is running');
      audioRecorder.isRecording = false;
      const durationMs = clock.getMonotonicTimeMs() - startedAtMs;
      const { uri } = fileSystem.addExternalFile('recording.m4a', { durationMs });
      return { uri, extension: 'm4a' };
    },
  };
  return audioRecorder;
}

export function createFakePlaybackServices({ clock, fileSystem }) {
  return {
    mediaPlayerProvider: createMediaPlayerProvider(clock, fileSystem),
    remoteControls: createRemoteControls(),
    audioFocus: createAudioFocus(),
    audioRecorder: createAudioRecorder(clock, fileSystem),
  };
}
