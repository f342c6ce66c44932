import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { setAudioSessionMode } from '../audioSession/setAudioSessionMode';
import { createPlayerEvents, isAtEnd } from './createPlayerEvents';
import type { MediaPlayer } from './MediaPlayer';

export function createExpoAudioPlayer(): MediaPlayer {
  // Without keepAudioSessionActive, iOS hands the audio back to other apps at every pause and when
  // a second player finishes.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  const events = createPlayerEvents();
  let rate = 1;
  let volume = 1;
  let isPlaying = false;
  let hasEnded = false;
  let isReleased = false;

  function applyRate(): void {
    // 'low' turns pitch correction off.
    player.setPlaybackRate(rate, 'high');
  }

  function handleLoaded(): void {
    // Pitch correction belongs to the source, so it is set after each load.
    applyRate();
    player.volume = volume;
    events.reportLoaded();
  }

  function handleEnded(): void {
    if (hasEnded) return;
    hasEnded = true;
    isPlaying = false;
    // An ended Android player would otherwise resume at the next seek.
    player.pause();
    events.emitEvent({ type: 'ended' });
  }

  /** Reads the player, because `status.playing` is also false during a seek. */
  function reportPlayingChange(): void {
    if (player.isBuffering || isPlaying === !player.paused) return;
    isPlaying = !isPlaying;
    if (isPlaying || !isAtEnd(player)) events.emitEvent({ type: 'playingChanged', isPlaying });
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) {
      events.reportFailure(status.error);
    } else if (events.isLoading()) {
      if (status.isLoaded) handleLoaded();
    } else if (status.didJustFinish) {
      handleEnded();
    } else if (status.playing !== isPlaying) {
      reportPlayingChange();
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    async loadSource(uri) {
      // expo-video and the recorder change the same iOS audio session.
      await setAudioSessionMode('playback');
      if (isReleased) throw new Error('The player was released before it loaded its source.');
      events.cancelLoad();
      player.pause();
      player.replace({ uri });
      await events.waitForLoad();
    },
    startPlayback() {
      hasEnded = false;
      try {
        player.play();
      } catch (error) {
        // iOS throws when it cannot activate the audio session.
        queueMicrotask(() => events.reportFailure(String(error)));
      }
    },
    pausePlayback: () => player.pause(),
    seekToPosition(positionMs) {
      hasEnded = false;
      // Without zero tolerances, iOS seeks to any nearby position.
      return player.seekTo(positionMs / 1000, 0, 0);
    },
    setRate(nextRate) {
      rate = nextRate;
      applyRate();
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      player.volume = volume;
    },
    getPositionMs: () => player.currentTime * 1000,
    addListener: events.addListener,
    release() {
      isReleased = true;
      subscription.remove();
      events.cancelLoad();
      player.pause();
      // `remove` unregisters the player from expo-audio; `release` frees it.
      player.remove();
      player.release();
    },
  };
}
