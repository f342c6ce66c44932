import { act, render, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { AppState, Platform } from 'react-native';

import { createNativeEmitter } from '../../../test-utils/createNativeEmitter';
import { createExpoMediaPlayerProvider } from '../createExpoMediaPlayerProvider';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

beforeEach(() => Object.assign(AppState, { currentState: 'active' }));
afterEach(() => jest.restoreAllMocks());

function createLoadingFixture(provider = createExpoMediaPlayerProvider()) {
  const nativePlayer = {
    ...createNativeEmitter(),
    status: 'loading',
    currentTime: 0,
    duration: 60,
    playbackRate: 1,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(nativePlayer);
  const player = provider.createPlayer('video');
  const events = [];
  player.addListener((event) => events.push(event));
  const load = player.loadSource('file:///film.mp4');
  return { provider, player, nativePlayer, events, load };
}

async function createLoadedFixture(provider?) {
  const fixture = createLoadingFixture(provider);
  fixture.nativePlayer.emitEvent('statusChange', { status: 'readyToPlay' });
  await fixture.load;
  return fixture;
}

const getDisplayedPlayer = () => screen.UNSAFE_queryByType('VideoView')?.props.player;

test('the player keeps the pitch and stays active in the background', async () => {
  const { nativePlayer } = await createLoadedFixture();

  expect(nativePlayer).toMatchObject({ preservesPitch: true, staysActiveInBackground: true });
});

test.each([
  ['ios', { audioMixingMode: 'doNotMix', showNowPlayingNotification: true }],
  ['android', { audioMixingMode: 'mixWithOthers', showNowPlayingNotification: false }],
])('on %s the session options are %j', async (platform, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { nativePlayer } = await createLoadedFixture();

  expect(nativePlayer).toMatchObject(expectedOptions);
});

test('Now Playing is requested before background playback, which would otherwise mix', async () => {
  const { nativePlayer } = await createLoadedFixture();

  const assignedNames = Object.keys(nativePlayer);
  expect(assignedNames.slice(0, assignedNames.indexOf('staysActiveInBackground'))).toContain(
    'showNowPlayingNotification',
  );
});

test('loading rejects with the native error', async () => {
  const { nativePlayer, load } = createLoadingFixture();

  nativePlayer.emitEvent('statusChange', { status: 'error', error: { message: 'No decoder' } });

  await expect(load).rejects.toThrow('No decoder');
});

test('an error after the load is reported as a failure', async () => {
  const { nativePlayer, events } = await createLoadedFixture();

  nativePlayer.emitEvent('statusChange', { status: 'error', error: { message: 'Read failed' } });

  expect(events).toEqual([{ type: 'failed', message: 'Read failed' }]);
});

test('a paused player does not receive the rate, which would start it', async () => {
  const { player, nativePlayer } = await createLoadedFixture();

  player.setRate(0.7);

  expect(nativePlayer.playbackRate).toBe(1);
});

test('a rate set while paused applies at the next start', async () => {
  const { player, nativePlayer } = await createLoadedFixture();
  player.setRate(0.7);

  player.startPlayback();

  expect(nativePlayer.playbackRate).toBe(0.7);
});

test('a rate set during playback applies at once', async () => {
  const { player, nativePlayer } = await createLoadedFixture();
  player.startPlayback();

  player.setRate(2);

  expect(nativePlayer.playbackRate).toBe(2);
});

test('a player that the system paused does not receive the rate', async () => {
  const { player, nativePlayer } = await createLoadedFixture();
  player.startPlayback();
  nativePlayer.emitEvent('playingChange', { isPlaying: false });

  player.setRate(0.7);

  expect(nativePlayer.playbackRate).toBe(1);
});

test('a player that a headset started receives the pending rate', async () => {
  const { player, nativePlayer } = await createLoadedFixture();
  player.setRate(0.7);

  Object.assign(nativePlayer, { playing: true });
  nativePlayer.emitEvent('playingChange', { isPlaying: true });

  expect(nativePlayer.playbackRate).toBe(0.7);
});

test('a pause by the system is reported', async () => {
  const { player, nativePlayer, events } = await createLoadedFixture();
  player.startPlayback();

  nativePlayer.emitEvent('playingChange', { isPlaying: false });

  expect(events).toEqual([{ type: 'playingChanged', isPlaying: false }]);
});

test('buffering after a seek is not reported', async () => {
  const { player, nativePlayer, events } = await createLoadedFixture();
  player.startPlayback();

  nativePlayer.emitEvent('statusChange', { status: 'loading' });
  nativePlayer.emitEvent('playingChange', { isPlaying: false });
  nativePlayer.emitEvent('statusChange', { status: 'readyToPlay' });
  nativePlayer.emitEvent('playingChange', { isPlaying: true });

  expect(events).toEqual([]);
});

test('the end of the source is not reported as a pause', async () => {
  const { player, nativePlayer, events } = await createLoadedFixture();
  player.startPlayback();

  nativePlayer.currentTime = 60;
  nativePlayer.emitEvent('playingChange', { isPlaying: false });
  nativePlayer.emitEvent('playToEnd');

  expect(events).toEqual([{ type: 'ended' }]);
});

test('a surface mounted after the load shows the player', async () => {
  const { provider, nativePlayer } = await createLoadedFixture();

  render(<provider.VideoSurface />);

  expect(getDisplayedPlayer()).toBe(nativePlayer);
});

test('a surface mounted before the load shows the player', async () => {
  const provider = createExpoMediaPlayerProvider();
  render(<provider.VideoSurface />);

  const { nativePlayer } = await act(() => createLoadedFixture(provider));

  expect(getDisplayedPlayer()).toBe(nativePlayer);
});

test('on iOS a player loaded in the background gets no view', async () => {
  AppState.currentState = 'background';
  const { provider } = await createLoadedFixture();

  render(<provider.VideoSurface />);

  expect(getDisplayedPlayer()).toBeUndefined();
});

test('on iOS a player loaded in the background gets its view in the foreground', async () => {
  AppState.currentState = 'background';
  const { provider, nativePlayer } = await createLoadedFixture();
  render(<provider.VideoSurface />);
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  act(() => handleAppState('active'));

  expect(getDisplayedPlayer()).toBe(nativePlayer);
});

test('releasing the player empties the surface', async () => {
  const { provider, player } = await createLoadedFixture();
  render(<provider.VideoSurface />);

  act(() => player.release());

  expect(getDisplayedPlayer()).toBeUndefined();
});

test('releasing an earlier player leaves the current one on the surface', async () => {
  const earlier = await createLoadedFixture();
  const { provider, nativePlayer } = await createLoadedFixture(earlier.provider);

  earlier.player.release();
  render(<provider.VideoSurface />);

  expect(getDisplayedPlayer()).toBe(nativePlayer);
});
