import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { AppRegistry, StyleSheet, View } from 'react-native';

import type {
  MediaPlayerProvider,
  VideoSurfaceProps,
} from '../../src/services/mediaPlayer/MediaPlayer';

const ROOT_NAME = 'VideoHost';

/**
 * In a browser, expo-video's player is the mounted video element: without one, it does not load and
 * its position is 0. This keeps one element mounted in its own React root and moves it into the
 * newest `VideoSurface`, so that playback is independent of the screens, as on a phone.
 */
export function keepVideoMounted(provider: MediaPlayerProvider): MediaPlayerProvider {
  const hiddenContainer = document.body.appendChild(document.createElement('div'));
  hiddenContainer.hidden = true;
  const host = hiddenContainer.appendChild(document.createElement('div'));
  host.style.cssText = 'position: absolute; inset: 0; display: flex';
  let containers: HTMLElement[] = [];

  function VideoHost(): ReactElement {
    return <provider.VideoSurface style={StyleSheet.absoluteFill} />;
  }
  AppRegistry.registerComponent(ROOT_NAME, () => VideoHost);
  AppRegistry.runApplication(ROOT_NAME, { rootTag: host });

  /** A video element keeps playing when it is removed and inserted in the same task. */
  function setContainers(nextContainers: HTMLElement[]): void {
    containers = nextContainers;
    (containers.at(-1) ?? hiddenContainer).append(host);
  }

  function VideoSurface({ style }: VideoSurfaceProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);

    useLayoutEffect(() => {
      const container = containerRef.current;
      if (!container) return undefined;
      setContainers([...containers, container]);
      return () => setContainers(containers.filter((candidate) => candidate !== container));
    }, []);

    return (
      <View style={[style, styles.surface]}>
        <div ref={containerRef} />
      </View>
    );
  }

  return { ...provider, VideoSurface };
}

const styles = StyleSheet.create({ surface: { pointerEvents: 'none' } });
