import { t } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { MediaItem } from '../../domain/library/types';
import type { NowPlayingInfo, RemoteCommand } from '../../services/remoteControls/RemoteControls';
import type { PlaybackController } from './playbackController';
import type { PlayerDependencies } from './PlayerDependencies';
import type { PlaybackStore } from './types';

/** Keeps the lock screen in step with playback, from the first play until the item closes. */
export function connectLockScreen(
  { library, services }: PlayerDependencies,
  controller: PlaybackController,
  playback: PlaybackStore,
): void {
  const { remoteControls } = services;
  const actions = playback.getState();
  const actionsByCommand: Record<RemoteCommand, () => void> = {
    play: actions.startPlayback,
    pause: actions.pausePlayback,
    togglePlayback: actions.togglePlayback,
    previous: actions.skipToPrevious,
    next: actions.skipToNext,
  };
  let hasRequestedPermission = false;
  /** The values behind the controls on display; null while there are none. */
  let shownValues: unknown[] | null = null;

  function getNowPlayingInfo(item: MediaItem): NowPlayingInfo {
    const { sentences, sentenceIndex, isRunning, getPosition } = playback.getState();
    const isSegmented = sentences.length > 0;
    return {
      title: item.title,
      subtitle: isSegmented
        ? t('playback.sentenceOfTotal', { number: sentenceIndex + 1, total: sentences.length })
        : (library.getState().folders[item.folderId]?.name ?? ''),
      isPlaying: isRunning,
      durationMs: item.durationMs ?? 0,
      ...getPosition(),
      labels: {
        channelName: t('playback.channelName'),
        play: t('playback.play'),
        pause: t('playback.pause'),
        previous: isSegmented ? t('playback.previousSentence') : t('playback.skipBack'),
        next: isSegmented ? t('playback.nextSentence') : t('playback.skipForward'),
      },
    };
  }

  async function requestPermission(): Promise<void> {
    hasRequestedPermission = true;
    const isGranted = await remoteControls.requestPermission().catch(() => false);
    playback.setState({ areNotificationsRefused: !isGranted });
    // Android hid what was posted before the learner answered, so no value counts as shown.
    if (isGranted && shownValues) shownValues = [];
    updateNowPlaying();
  }

  function updateNowPlaying(): void {
    const { itemId, loadStatus, isRunning, sentenceIndex, sentences } = playback.getState();
    const item = itemId === null ? undefined : library.getState().items[itemId];
    if (!item || (loadStatus !== 'ready' && loadStatus !== 'loading')) {
      if (shownValues) remoteControls.clearNowPlaying();
      shownValues = null;
      return;
    }
    if (!shownValues && !isRunning) return;

    // The system extrapolates the position, so only a seek or a new rate needs an update.
    const { rate } = actions.getPosition();
    const { id: seekId } = controller.getState().seek;
    // `loadStatus` counts because expo-video on iOS replaces the title when it has loaded.
    const values = [
      itemId,
      loadStatus,
      item.title,
      isRunning,
      sentenceIndex,
      sentences.length,
      rate,
      seekId,
    ];
    if (shallow(values, shownValues)) return;
    shownValues = values;
    remoteControls.showNowPlaying(getNowPlayingInfo(item));
  }

  /** An item change is several state changes, and Android drops updates that come too fast. */
  function scheduleUpdate(): void {
    void Promise.resolve().then(updateNowPlaying);
  }

  function handleStateChange(): void {
    scheduleUpdate();
    // After the sound has started, so that the prompt cannot delay it.
    if (controller.getState().player.isPlaying && !hasRequestedPermission) void requestPermission();
  }

  remoteControls.addCommandListener((command) => actionsByCommand[command]());
  controller.addStateListener(handleStateChange);
  playback.subscribe(scheduleUpdate);
  library.subscribe(scheduleUpdate);
}
