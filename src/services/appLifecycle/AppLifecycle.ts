import type { Unsubscribe } from '../../utils/eventEmitter';

export type AppVisibility = 'foreground' | 'background';

/** Reports when the app leaves or returns to the screen. */
export interface AppLifecycle {
  addListener(listener: (visibility: AppVisibility) => void): Unsubscribe;
}
