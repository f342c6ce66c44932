import { VideoView, type VideoPlayer } from 'expo-video';
import type { ComponentType, ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { VideoSurfaceProps } from './MediaPlayer';

/** Connects the current video player to `VideoSurface`, whichever of the two exists first. */
export interface VideoOutput {
  attachPlayer(player: VideoPlayer): void;
  /** Does nothing when another player has been attached since. */
  detachPlayer(player: VideoPlayer): void;
  VideoSurface: ComponentType<VideoSurfaceProps>;
}

interface VideoOutputState {
  player: VideoPlayer | null;
  /**
   * iOS pauses a background player that has a view. expo-video lifts that rule only for the players
   * that exist when the app enters the background, so a later player gets its view in the foreground.
   */
  isViewDeferred: boolean;
}

export function createVideoOutput(): VideoOutput {
  const store = createStore<VideoOutputState>(() => ({ player: null, isViewDeferred: false }));

  AppState.addEventListener('change', (status) => {
    if (status === 'active') store.setState({ isViewDeferred: false });
  });

  function VideoSurface({ style }: VideoSurfaceProps): ReactElement {
    const player = useStore(store, (state) => (state.isViewDeferred ? null : state.player));
    return (
      <View style={[style, styles.surface]}>
        {player && (
          <VideoView
            player={player}
            style={styles.video}
            contentFit="contain"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            // An Android SurfaceView ignores rounded corners and screen transitions.
            surfaceType="textureView"
          />
        )}
      </View>
    );
  }

  return {
    attachPlayer(player) {
      const isViewDeferred = Platform.OS === 'ios' && AppState.currentState === 'background';
      store.setState({ player, isViewDeferred });
    },
    detachPlayer(player) {
      if (store.getState().player === player) store.setState({ player: null });
    },
    VideoSurface,
  };
}

const styles = StyleSheet.create({
  // Touches go to the Player's gestures.
  surface: { pointerEvents: 'none' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
