import { expect } from '@playwright/test';

import { causeRenderError } from '../support/controls';
import type { ScreenState } from '../support/screenState';

export const appStates: ScreenState[] = [
  {
    name: 'app-database-unreadable',
    appOptions: { faults: { databaseOpen: 'failed' } },
    allowedConsoleMessages: [/^Startup failed/],
  },
  {
    name: 'app-database-newer',
    appOptions: { faults: { databaseOpen: 'newerVersion' } },
    allowedConsoleMessages: [/^Startup failed/],
  },
  {
    name: 'app-render-error',
    appOptions: { seed: 'none' },
    allowedConsoleMessages: [/causeRenderError/],
    async reachState(page) {
      await causeRenderError(page);
      await expect(page.getByRole('tab')).toHaveCount(0);
    },
  },
];
