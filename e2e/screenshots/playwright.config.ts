import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testMatch: 'captureEachState.ts',
  timeout: 240_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
