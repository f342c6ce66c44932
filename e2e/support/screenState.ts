import type { Page } from '@playwright/test';

import type { AppOptions } from './app';

/** A file e2e/screenshots/<area>States.ts exports one array of these. */
export interface ScreenState {
  /** Unique and in kebab case, starting with the area, as in `library-empty`. */
  name: string;
  appOptions?: AppOptions;
  /** Rotates every viewport. */
  orientation?: 'landscape';
  /** Replaces the phone viewports. */
  viewport?: { width: number; height: number };
  /** Also captured in each language and on a tablet. */
  isMainScreen?: boolean;
  /** Console messages that the state provokes. */
  allowedConsoleMessages?: RegExp[];
  /**
   * Brings the newly opened app, in English, to the state and resolves when it is visible. The state
   * must last while the scheme and the viewport change.
   */
  reachState?(page: Page): Promise<unknown>;
}
