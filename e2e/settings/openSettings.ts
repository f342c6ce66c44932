import type { Page } from '@playwright/test';

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('heading', { name: 'Practice defaults' }).waitFor();
}
