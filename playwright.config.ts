import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 8081);
const baseURL = `http://localhost:${port}`;
const microphonePath = path.join(__dirname, 'e2e/support/microphone.wav');

export default defineConfig({
  testDir: path.join(__dirname, 'e2e'),
  outputDir: path.join(__dirname, 'test-results'),
  globalSetup: path.join(__dirname, 'e2e/support/warmBundle.ts'),
  // The tests play audio in real time, and a second browser would compete for the processor.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    permissions: ['microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphonePath}`,
      ],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    url: `${baseURL}/status`,
    env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
