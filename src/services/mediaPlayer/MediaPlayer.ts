import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MediaType } from '../../domain/library/types';
import type { Unsubscribe } from '../../utils/eventEmitter';

export type MediaPlayerEvent =
  /** Reported late, and also for changes that the caller requested. Buffering is not a change. */
  | { type: 'playingChanged'; isPlaying: boolean }
  | { type: 'ended' }
  | { type: 'failed'; message: string };

/** Plays one source with pitch correction. Only `startPlayback` starts it. */
export interface MediaPlayer {
  /** Resolves when the source is ready and paused; rejects when it cannot be played. */
  loadSource(uri: string): Promise<void>;
  startPlayback(): void;
  pausePlayback(): void;
  /** `getPositionMs` can still return the previous position after this resolves. */
  seekToPosition(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  /** `volume` is in 0..1. */
  setVolume(volume: number): void;
  getPositionMs(): number;
  addListener(listener: (event: MediaPlayerEvent) => void): Unsubscribe;
  /** Stops playback and frees the native player. No method may be called afterwards. */
  release(): void;
}

export interface VideoSurfaceProps {
  style?: StyleProp<ViewStyle>;
}

/** Creates players and displays the picture of the current video player. */
export interface MediaPlayerProvider {
  createPlayer(mediaType: MediaType): MediaPlayer;
  /** Shows the most recently created video player. Playback does not depend on its mounting. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
}
