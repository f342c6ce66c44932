import { chromium, type FullConfig } from '@playwright/test';

import { launchApp } from './app';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that no test's timeout includes Metro's first bundle. */
export default async function warmBundle(config: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
    const pageError = new Promise<never>((_, reject) => page.on('pageerror', reject));
    await Promise.race([launchApp(page), pageError]);
  } finally {
    await browser.close();
  }
}
