import { VideoView, type VideoPlayer } from 'expo-video';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { VideoSurfaceProps } from './MediaPlayer';

/** Connects the current video player to `VideoSurface`, whichever of the two exists first. */
export interface VideoOutput {
  attachPlayer(player: VideoPlayer): void;
  /** Does nothing when another player has been attached since. */
  detachPlayer(player: VideoPlayer): void;
  VideoSurface: ComponentType<VideoSurfaceProps>;
}

export function createVideoOutput(): VideoOutput {
  const store = createStore<{ player: VideoPlayer | null }>(() => ({ player: null }));

  function VideoSurface({ style }: VideoSurfaceProps): ReactElement {
    const player = useStore(store, (state) => state.player);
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
    attachPlayer: (player) => store.setState({ player }),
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
