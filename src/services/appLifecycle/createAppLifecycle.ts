import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    addListener(listener) {
      // iOS also reports 'inactive' under a system prompt, while the app is still visible.
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener('foreground');
        if (status === 'background') listener('background');
      });
      return () => subscription.remove();
    },
  };
}
