import { test as baseTest, expect } from '@playwright/test';

import { launchApp, type AppOptions } from './app';

/** Messages that libraries print in a browser whatever the app does. */
const LIBRARY_MESSAGES: RegExp[] = [
  // React Navigation and the bottom sheet pass this prop.
  /^props\.pointerEvents is deprecated/,
  // react-native-toast-message uses these styles.
  /^"shadow\*" style props are deprecated/,
];

interface Fixtures {
  openApp: (options?: AppOptions) => Promise<void>;
  /** Exempts the console messages that match `pattern`, for a test that provokes a failure. */
  allowConsoleMessage: (pattern: RegExp) => void;
}

/** Fails a test that causes a page error, a console error or a console warning. */
export const test = baseTest.extend<Fixtures>({
  allowConsoleMessage: [
    async ({ page }, provide) => {
      const allowedPatterns = [...LIBRARY_MESSAGES];
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.text()}\n${message.location().url}`);
      });

      await provide((pattern) => allowedPatterns.push(pattern));

      const unexpectedMessages = messages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
  openApp: ({ page }, provide) => provide((options) => launchApp(page, options)),
});

export { expect };
