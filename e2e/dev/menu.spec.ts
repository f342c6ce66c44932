import type { Page } from '@playwright/test';

import { reloadApp, waitForRelaunch } from '../support/app';
import { DAY_MS } from '../support/controls';
import { deliverIncomingFiles } from '../support/files';
import { expect, test } from '../support/fixture';
import { SAMPLES } from '../support/samples';
import { getLessons } from './library';

async function runMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Open dev menu' }).tap();
  await page.getByRole('button', { name, exact: true }).tap();
}

function getClockOffsetDays(page: Page) {
  return page.evaluate(
    (dayMs) => Math.abs(Math.round((sayback.services.clock.getWallTimeMs() - Date.now()) / dayMs)),
    DAY_MS,
  );
}

test.beforeEach(({ openApp }) => openApp({ seed: 'none', showDevMenu: true }));

test('Reset deletes the library and its files', async ({ page }) => {
  await deliverIncomingFiles(page, [SAMPLES.cafe.mediaPath]);
  await expect.poll(() => getLessons(page)).toHaveLength(1);
  await reloadApp(page);

  await waitForRelaunch(page, () => runMenuAction(page, 'Reset'));

  expect(await getLessons(page)).toEqual([]);
  expect(await page.evaluate(() => sayback.services.fileStorage.listFiles('media'))).toEqual([]);
});

test('Reset forgets the purchase', async ({ page }) => {
  await page.evaluate(() => sayback.services.billing.buy());

  await waitForRelaunch(page, () => runMenuAction(page, 'Reset'));

  expect(await page.evaluate(() => sayback.services.billing.restore())).toBe(false);
});

test('Reinstall locks the app until the purchase is restored', async ({ page }) => {
  await page.evaluate(() => sayback.services.billing.buy());

  await waitForRelaunch(page, () => runMenuAction(page, 'Reinstall'));

  expect(await page.evaluate(() => sayback.services.billing.isUnlocked())).toBe(false);
  expect(await page.evaluate(() => sayback.services.billing.restore())).toBe(true);
});

test('an advanced clock survives a relaunch', async ({ page }) => {
  await runMenuAction(page, '+8 days');
  await expect.poll(() => getClockOffsetDays(page)).toBe(8);

  await reloadApp(page);

  expect(await getClockOffsetDays(page)).toBe(8);
});

test('a shared file is imported', async ({ page }) => {
  await runMenuAction(page, 'Share a file to the app');

  await expect.poll(() => getLessons(page)).toMatchObject([{ title: 'Shared lesson' }]);
});
