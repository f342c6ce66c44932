import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { Platform } from 'react-native';

import { getAudioMixingMode } from '../audioSession/setAudioSessionMode';
import { createPlayerEvents, isAtEnd } from './createPlayerEvents';
import type { VideoOutput } from './createVideoOutput';
import type { MediaPlayer } from './MediaPlayer';

function createConfiguredPlayer(uri: string): VideoPlayer {
  const player = createVideoPlayer({ uri });
  // Without this flag, each pause and `staysActiveInBackground` make the iOS session mix with other
  // apps, which removes Now Playing, so it is set first. Android has `RemoteControls`' notification.
  player.showNowPlayingNotification = Platform.OS === 'ios';
  // The default is false on Android.
  player.preservesPitch = true;
  player.staysActiveInBackground = true;
  player.audioMixingMode = getAudioMixingMode();
  // iOS reports a wait for the buffer as a pause, and a local file needs none.
  player.bufferOptions = { waitsToMinimizeStalling: false };
  // `Display` owns the idle timer, which also has to stay off during sentence stops.
  player.keepScreenOnWhilePlaying = false;
  return player;
}

/** Creates one native player per source, because replacing a source can start playback. */
export function createExpoVideoPlayer(output: VideoOutput): MediaPlayer {
  const events = createPlayerEvents();
  let player: VideoPlayer | null = null;
  let subscriptions: { remove(): void }[] = [];
  let status: VideoPlayerStatus = 'idle';
  let rate = 1;
  let isRateApplied = true;
  let volume = 1;
  let isStarted = false;
  let isStalled = false;

  /** Setting the rate starts a paused iOS player, so a new rate waits for the next start. */
  function applyRate(): void {
    if (!player || !isStarted || isRateApplied) return;
    player.playbackRate = rate;
    isRateApplied = true;
  }

  function pausePlayback(): void {
    isStarted = false;
    isStalled = false;
    player?.pause();
  }

  function handleStatusChange(nextStatus: VideoPlayerStatus, errorMessage?: string): void {
    status = nextStatus;
    if (status === 'readyToPlay') events.reportLoaded();
    if (status === 'error') events.reportFailure(errorMessage ?? 'The video player failed.');
  }

  function handlePlayingChange(source: VideoPlayer, isPlaying: boolean): void {
    // A seek during playback reports a pause while it buffers, then a start.
    const wasStalled = isStalled;
    isStalled = isStarted && !isPlaying && status === 'loading';
    if (isStalled || (wasStalled && isPlaying)) return;
    if (!isPlaying && isAtEnd(source)) return;
    // A headset button or a call starts and pauses the player directly.
    isStarted = isPlaying;
    if (source.playing) applyRate();
    events.emitEvent({ type: 'playingChanged', isPlaying });
  }

  function handleEnded(): void {
    // An ended Android player would otherwise resume at the next seek.
    pausePlayback();
    events.emitEvent({ type: 'ended' });
  }

  function releaseSource(): void {
    if (!player) return;
    subscriptions.forEach((subscription) => subscription.remove());
    events.cancelLoad();
    pausePlayback();
    output.detachPlayer(player);
    player.release();
    player = null;
  }

  return {
    async loadSource(uri) {
      releaseSource();
      const source = createConfiguredPlayer(uri);
      player = source;
      source.volume = volume;
      isRateApplied = false;
      subscriptions = [
        source.addListener('statusChange', (event) =>
          handleStatusChange(event.status, event.error?.message),
        ),
        source.addListener('playingChange', (event) =>
          handlePlayingChange(source, event.isPlaying),
        ),
        source.addListener('playToEnd', handleEnded),
      ];
      const load = events.waitForLoad();
      handleStatusChange(source.status);
      output.attachPlayer(source);
      await load;
    },
    startPlayback() {
      isStarted = true;
      applyRate();
      player?.play();
    },
    pausePlayback,
    async seekToPosition(positionMs) {
      if (player) player.currentTime = positionMs / 1000;
    },
    setRate(nextRate) {
      rate = nextRate;
      isRateApplied = false;
      applyRate();
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      if (player) player.volume = volume;
    },
    getPositionMs: () => (player?.currentTime ?? 0) * 1000,
    addListener: events.addListener,
    release: releaseSource,
  };
}
