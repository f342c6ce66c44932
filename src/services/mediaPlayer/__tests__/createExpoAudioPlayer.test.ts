import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createNativeEmitter } from '../../../test-utils/createNativeEmitter';
import { flushPromises } from '../../../test-utils/FakeClock';
import { createExpoAudioPlayer } from '../createExpoAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function createFixture() {
  const nativePlayer = {
    ...createNativeEmitter(),
    currentTime: 0,
    duration: 60,
    paused: true,
    isBuffering: false,
    volume: 1,
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer);
  const player = createExpoAudioPlayer();
  const events = [];
  player.addListener((event) => events.push(event));
  const emitStatus = (status) =>
    nativePlayer.emitEvent('playbackStatusUpdate', { isLoaded: true, playing: false, ...status });
  return { player, nativePlayer, events, emitStatus };
}

async function createLoadingFixture() {
  const fixture = createFixture();
  const load = fixture.player.loadSource('file:///lesson.mp3');
  await flushPromises();
  return { ...fixture, load };
}

async function createPlayingFixture() {
  const fixture = await createLoadingFixture();
  fixture.emitStatus({});
  await fixture.load;
  fixture.nativePlayer.paused = false;
  fixture.emitStatus({ playing: true });
  fixture.events.length = 0;
  fixture.nativePlayer.pause.mockClear();
  return fixture;
}

test('every player keeps the audio session active when it pauses', () => {
  createFixture();

  expect(createAudioPlayer).toHaveBeenCalledWith(null, { keepAudioSessionActive: true });
});

test.each([
  ['ios', 'doNotMix'],
  ['android', 'mixWithOthers'],
])('loading on %s sets the whole audio mode with %s', async (platform, interruptionMode) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLoadingFixture();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('loading does not resolve while the source is not ready', async () => {
  const { load, emitStatus } = await createLoadingFixture();
  const onLoaded = jest.fn();
  load.then(onLoaded);

  emitStatus({ isLoaded: false });
  await flushPromises();

  expect(onLoaded).not.toHaveBeenCalled();
});

test('loading rejects with the native error', async () => {
  const { load, emitStatus } = await createLoadingFixture();

  emitStatus({ error: 'Source error' });

  await expect(load).rejects.toThrow('Source error');
});

test('releasing rejects the pending load', async () => {
  const { load, player } = await createLoadingFixture();

  player.release();

  await expect(load).rejects.toThrow('released');
});

test('a player released before its audio mode is set loads nothing', async () => {
  const { player, nativePlayer } = createFixture();

  const load = player.loadSource('file:///lesson.mp3');
  player.release();

  await expect(load).rejects.toThrow('released');
  expect(nativePlayer.replace).not.toHaveBeenCalled();
});

test('a rate set during the load applies to the loaded source, with pitch correction', async () => {
  const { player, nativePlayer, emitStatus } = await createLoadingFixture();
  player.setRate(0.7);
  nativePlayer.setPlaybackRate.mockClear();

  emitStatus({});

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.7, 'high');
});

test('a seek has zero tolerance', async () => {
  const { player, nativePlayer } = await createPlayingFixture();

  await player.seekToPosition(1500);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('a pause by the system is reported', async () => {
  const { nativePlayer, events, emitStatus } = await createPlayingFixture();

  nativePlayer.paused = true;
  emitStatus({ playing: false });

  expect(events).toEqual([{ type: 'playingChanged', isPlaying: false }]);
});

test('buffering is not reported as a pause', async () => {
  const { nativePlayer, events, emitStatus } = await createPlayingFixture();

  Object.assign(nativePlayer, { paused: true, isBuffering: true });
  emitStatus({ playing: false });

  expect(events).toEqual([]);
});

test('a stale paused status is not reported', async () => {
  const { events, emitStatus } = await createPlayingFixture();

  emitStatus({ playing: false });

  expect(events).toEqual([]);
});

test('the end of the source is reported once, and not as a pause', async () => {
  const { nativePlayer, events, emitStatus } = await createPlayingFixture();

  Object.assign(nativePlayer, { paused: true, currentTime: 60 });
  emitStatus({ playing: false });
  emitStatus({ didJustFinish: true });
  emitStatus({ didJustFinish: true });

  expect(events).toEqual([{ type: 'ended' }]);
});

test('an ended player is paused, so that a seek cannot restart it', async () => {
  const { nativePlayer, emitStatus } = await createPlayingFixture();

  emitStatus({ didJustFinish: true });

  expect(nativePlayer.pause).toHaveBeenCalled();
});

test('a start that the audio session refuses is reported as a failure', async () => {
  const { player, nativePlayer, events } = await createPlayingFixture();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  player.startPlayback();
  await flushPromises();

  expect(events).toEqual([{ type: 'failed', message: 'Error: Session activation failed' }]);
});

test('releasing unregisters and frees the native player', async () => {
  const { player, nativePlayer } = await createPlayingFixture();

  player.release();

  expect(nativePlayer.remove).toHaveBeenCalledTimes(1);
  expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});
