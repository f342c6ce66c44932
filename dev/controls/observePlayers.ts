import type { MediaPlayer, MediaPlayerProvider } from '../../src/services/mediaPlayer/MediaPlayer';

interface PlayerSnapshot {
  isPlaying: boolean;
  positionMs: number;
  rate: number;
  volume: number;
}

interface ObservedProvider {
  provider: MediaPlayerProvider;
  /** The players that exist, oldest first, as the app has commanded them. */
  getPlayers(): PlayerSnapshot[];
}

export function observePlayers(baseProvider: MediaPlayerProvider): ObservedProvider {
  const statesByPlayer = new Map<MediaPlayer, Omit<PlayerSnapshot, 'positionMs'>>();

  function observePlayer(player: MediaPlayer): MediaPlayer {
    const state = { isPlaying: false, rate: 1, volume: 1 };
    statesByPlayer.set(player, state);
    player.addListener((event) => {
      if (event.type !== 'playingChanged') state.isPlaying = false;
    });
    return {
      ...player,
      startPlayback() {
        state.isPlaying = true;
        player.startPlayback();
      },
      pausePlayback() {
        state.isPlaying = false;
        player.pausePlayback();
      },
      setRate(rate) {
        state.rate = rate;
        player.setRate(rate);
      },
      setVolume(volume) {
        state.volume = volume;
        player.setVolume(volume);
      },
      release() {
        statesByPlayer.delete(player);
        player.release();
      },
    };
  }

  return {
    provider: {
      ...baseProvider,
      createPlayer: (mediaType) => observePlayer(baseProvider.createPlayer(mediaType)),
    },
    getPlayers: () =>
      [...statesByPlayer].map(([player, state]) => ({
        ...state,
        positionMs: player.getPositionMs(),
      })),
  };
}
