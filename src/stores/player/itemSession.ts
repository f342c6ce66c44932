import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { findNextAvailableItem } from '../../domain/library/itemQueries';
import { hasNewContent } from '../../domain/library/linkMatching';
import type { Library, MediaItem } from '../../domain/library/types';
import { isPlayingWholeItem, isRunning } from '../../domain/playback/selectors';
import type { Track } from '../../domain/playback/state';
import type { MediaPlayer } from '../../services/mediaPlayer/MediaPlayer';
import type { PlaybackController } from './playbackController';
import type { PlayerDependencies } from './PlayerDependencies';
import { startPositionSaver, type PositionSaver } from './positionSaver';
import type { LoadStatus, PlaybackActions } from './types';

/** How long a load may keep the process awake on a locked phone. */
const LOAD_WAKE_TIMEOUT_MS = 20_000;

interface ItemSessionState extends Pick<
  PlaybackActions,
  'openItem' | 'playNextItem' | 'savePosition'
> {
  itemId: string | null;
  loadStatus: LoadStatus;
}

/** Owns the open item: its player, its saved progress and its link to the library. */
export type ItemSession = StoreApi<ItemSessionState>;

export function createItemSession(
  dependencies: PlayerDependencies,
  controller: PlaybackController,
): ItemSession {
  const { library, mediaSource, segmentation, services, settings } = dependencies;
  let player: MediaPlayer | null = null;
  let positionSaver: PositionSaver | null = null;
  /** Increases at each unload, which makes a load in progress obsolete. */
  let generation = 0;
  let handledPhase = controller.getState().phase;

  const session = createStore<ItemSessionState>(() => ({
    itemId: null,
    loadStatus: 'closed',
    openItem,
    playNextItem,
    savePosition: () => positionSaver?.savePosition(),
  }));

  function unloadItem(
    itemId: string | null,
    loadStatus: LoadStatus,
    { keepsPlaying = false } = {},
  ): void {
    generation++;
    positionSaver?.stopSaving();
    positionSaver = null;
    controller.detachPlayer(keepsPlaying);
    player?.release();
    player = null;
    if (loadStatus !== 'loading') services.audioFocus.releaseFocus();
    session.setState({ itemId, loadStatus });
  }

  function getTrack({ durationMs, sensitivity }: MediaItem): Track {
    const { sentences, waveform } = segmentation.getState();
    return { durationMs: durationMs ?? 0, sentences, waveform, sensitivity };
  }

  function startItem(item: MediaItem, loadedPlayer: MediaPlayer): void {
    loadedPlayer.addListener((event) => {
      if (event.type === 'failed' && loadedPlayer === player) unloadItem(item.id, 'unplayable');
    });
    controller.attachPlayer(loadedPlayer);
    const positionMs = item.finishedAt === null ? item.lastPositionMs : 0;
    controller.dispatchEvent({ type: 'itemLoaded', track: getTrack(item), positionMs });
    positionSaver = startPositionSaver(dependencies, controller, item.id);
    session.setState({ loadStatus: 'ready' });
  }

  async function loadItem(itemId: string): Promise<void> {
    const loadGeneration = generation;
    const isObsolete = (): boolean => generation !== loadGeneration;
    const allowSuspension = services.clock.startTimer(LOAD_WAKE_TIMEOUT_MS, () => undefined, {
      keepProcessAwake: true,
    });
    try {
      const [source] = await Promise.all([
        mediaSource.getState().openMediaSource(itemId),
        segmentation.getState().loadItem(itemId),
        // An empty change waits for the queued writes, which can include this item's position.
        library.getState().commitChange(() => null),
      ]);
      if (isObsolete()) return;
      if (source.status !== 'ready') {
        return unloadItem(itemId, source.status === 'unavailable' ? 'missing' : 'unplayable');
      }
      const { mediaType } = library.getState().items[itemId];
      const loadingPlayer = services.mediaPlayerProvider.createPlayer(mediaType);
      player = loadingPlayer;
      await loadingPlayer.loadSource(source.uri);
      if (!isObsolete()) startItem(library.getState().items[itemId], loadingPlayer);
    } catch {
      if (!isObsolete()) unloadItem(itemId, 'unplayable');
    } finally {
      allowSuspension();
    }
  }

  async function openItem(itemId: string, options?: { shouldPlay: boolean }): Promise<void> {
    if (!(itemId in library.getState().items)) return;
    const { itemId: openItemId, loadStatus } = session.getState();
    const isOpen = openItemId === itemId && (loadStatus === 'loading' || loadStatus === 'ready');
    if (!isOpen) unloadItem(itemId, 'loading');
    if (options?.shouldPlay) controller.dispatchEvent({ type: 'playRequested' });
    if (!isOpen) await loadItem(itemId);
  }

  function findNextItem(): MediaItem | null {
    const { itemId } = session.getState();
    return itemId === null ? null : findNextAvailableItem(library.getState().items, itemId);
  }

  function playNextItem(): void {
    const nextItem = findNextItem();
    if (nextItem) void openItem(nextItem.id, { shouldPlay: true });
  }

  /** Unlike a request to play, this does not undo a pause by the sleep timer during the change. */
  function switchSource(itemId: string, keepsPlaying: boolean): void {
    unloadItem(itemId, 'loading', { keepsPlaying });
    void loadItem(itemId);
  }

  function followLibrary(): void {
    const { itemId, loadStatus } = session.getState();
    if (itemId === null) return;
    const item = library.getState().items[itemId];
    if (!item) return unloadItem(null, 'closed');
    if (loadStatus !== 'ready' || segmentation.getState().itemId !== itemId) return;
    const track = getTrack(item);
    if (!shallow(track, controller.getState().track)) {
      controller.dispatchEvent({ type: 'trackChanged', track });
    }
  }

  /** A linked item gets another file when a copy is imported or its original is replaced. */
  function reloadChangedFile(items: Library['items'], previousItems: Library['items']): void {
    const { itemId } = session.getState();
    if (itemId === null) return;
    const item = items[itemId];
    const previousItem = previousItems[itemId];
    if (!item || !previousItem?.linked) return;
    if (!item.linked || hasNewContent(previousItem, item.sizeBytes)) {
      switchSource(itemId, isRunning(controller.getState()));
    }
  }

  function continueWithNextItem(): void {
    const state = controller.getState();
    const { phase } = state;
    if (phase === handledPhase) return;
    handledPhase = phase;
    const shouldContinue =
      phase.kind === 'finished' && phase.shouldContinue && isPlayingWholeItem(state);
    if (!shouldContinue || !settings.getState().settings.playNextLesson) return;
    const nextItem = findNextItem();
    if (nextItem) switchSource(nextItem.id, true);
  }

  controller.addStateListener(continueWithNextItem);
  library.subscribe(followLibrary);
  library.subscribe(({ items }, previous) => reloadChangedFile(items, previous.items));
  segmentation.subscribe(followLibrary);
  return session;
}
