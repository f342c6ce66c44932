import type { PositionSample } from '../../domain/playback/types';
import type { Recording } from '../../domain/practice/types';
import type { CancelTimer } from '../../services/clock/Clock';
import type { MediaPlayer } from '../../services/mediaPlayer/MediaPlayer';
import type { Services } from '../../services/Services';
import { createEventEmitter } from '../../utils/eventEmitter';
import type { PositionSource } from './types';

const POLL_INTERVAL_MS = 50;
const RESTING_SAMPLE: PositionSample = { positionMs: 0, rate: 0 };

interface RecordingPlayer extends PositionSource {
  /** `onEnd` is not called after `stopPlayback`. */
  playRecording(recording: Recording, volume: number, onEnd: (hasFailed: boolean) => void): void;
  stopPlayback(): void;
}

/** Plays one recording at a time, from start to end, on a player that lives only that long. */
export function createRecordingPlayer(services: Services): RecordingPlayer {
  const { audioFocus, clock, fileStorage, mediaPlayerProvider } = services;
  const positionEmitter = createEventEmitter<PositionSample>();
  let player: MediaPlayer | null = null;
  let cancelPoll: CancelTimer | undefined;
  let sample = RESTING_SAMPLE;

  function publishSample(nextSample: PositionSample): void {
    sample = nextSample;
    positionEmitter.emitEvent(sample);
  }

  function pollPosition(): void {
    publishSample({ positionMs: player?.getPositionMs() ?? 0, rate: 1 });
    cancelPoll = clock.startTimer(POLL_INTERVAL_MS, pollPosition);
  }

  function stopPlayback(): void {
    if (!player) return;
    cancelPoll?.();
    player.release();
    player = null;
    publishSample(RESTING_SAMPLE);
  }

  function playRecording(
    recording: Recording,
    volume: number,
    onEnd: (hasFailed: boolean) => void,
  ): void {
    stopPlayback();
    const ownPlayer = mediaPlayerProvider.createPlayer('audio');
    player = ownPlayer;

    function endPlayback(hasFailed: boolean): void {
      if (player !== ownPlayer) return;
      stopPlayback();
      onEnd(hasFailed);
    }

    async function startPlayback(): Promise<void> {
      const [uri, hasFocus] = await Promise.all([
        fileStorage.resolveUri(recording.fileUri),
        audioFocus.acquireFocus(),
      ]);
      if (!hasFocus) endPlayback(false);
      if (player === ownPlayer) await ownPlayer.loadSource(uri);
      if (player !== ownPlayer) return;
      ownPlayer.setVolume(volume);
      ownPlayer.startPlayback();
      pollPosition();
    }

    ownPlayer.addListener((event) => {
      const isStart = event.type === 'playingChanged' && event.isPlaying;
      if (!isStart) endPlayback(event.type === 'failed');
    });
    startPlayback().catch(() => endPlayback(true));
  }

  return {
    playRecording,
    stopPlayback,
    getPosition: () => sample,
    addPositionListener: positionEmitter.addListener,
  };
}
