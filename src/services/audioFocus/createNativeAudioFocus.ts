import { PlaybackSession } from '../../../modules/playback-session';
import type { AudioFocus } from './AudioFocus';

export function createNativeAudioFocus(): AudioFocus {
  return {
    acquireFocus: () => PlaybackSession.acquireFocus(),
    releaseFocus() {
      PlaybackSession.releaseFocus().catch(console.warn);
    },
    addLossListener(listener) {
      const subscription = PlaybackSession.addListener('onFocusLost', ({ reason }) =>
        listener(reason),
      );
      return () => subscription.remove();
    },
  };
}
