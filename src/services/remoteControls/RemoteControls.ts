import type { Unsubscribe } from '../../utils/eventEmitter';

export type RemoteCommand = 'play' | 'pause' | 'togglePlayback' | 'previous' | 'next';

export interface NowPlayingInfo {
  title: string;
  /** The localized second line, such as "Sentence 12 of 48". */
  subtitle: string;
  /** True during a countdown too, so that the lock screen offers Pause. */
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  /** The rate at which the position advances; 0 while the player is paused. */
  rate: number;
  /** Localized texts of the Android notification. */
  labels: Record<'channelName' | 'play' | 'pause' | 'previous' | 'next', string>;
}

/** The lock screen: Now Playing on iOS, the foreground-service notification on Android. */
export interface RemoteControls {
  /** Prompts if the platform requires a permission; resolves to whether controls can be shown. */
  requestPermission(): Promise<boolean>;
  /** Shows or updates the controls. The first call must be made while the app is visible. */
  showNowPlaying(info: NowPlayingInfo): void;
  clearNowPlaying(): void;
  addCommandListener(listener: (command: RemoteCommand) => void): Unsubscribe;
}
