import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBackHandler } from '../../../hooks/useBackHandler';
import { useServices } from '../../../hooks/useServices';
import { useAppStore } from '../../../hooks/useStores';
import type { OrientationLock } from '../../../services/display/Display';

interface FullScreen {
  isFullScreen: boolean;
  enterFullScreen: () => void;
  exitFullScreen: () => void;
}

/**
 * A video follows the phone's rotation until the learner uses the full-screen button, and keeps the
 * screen awake while it runs. Android's back action leaves full screen.
 */
export function useFullScreen(hasVideo: boolean): FullScreen {
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const isVideoShown = useIsFocused() && hasVideo;
  const isRunning = useAppStore('playback', (state) => state.isRunning);
  const [orientationLock, setOrientationLock] = useState<OrientationLock>('none');
  const isFullScreen =
    hasVideo && (orientationLock === 'none' ? width > height : orientationLock === 'landscape');
  const exitFullScreen = (): void => setOrientationLock('portrait');

  useEffect(() => {
    display.setOrientationLock(isVideoShown ? orientationLock : 'portrait');
  }, [display, isVideoShown, orientationLock]);
  useEffect(() => () => display.setOrientationLock('portrait'), [display]);

  useEffect(() => {
    if (!isVideoShown || !isRunning) return undefined;
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isRunning, isVideoShown]);

  useBackHandler(exitFullScreen, isVideoShown && isFullScreen);

  return { isFullScreen, enterFullScreen: () => setOrientationLock('landscape'), exitFullScreen };
}
