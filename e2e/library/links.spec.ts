import type { Page } from '@playwright/test';

import { EMPTY_STORAGE, getStorageState } from '../import/importSheet';
import { reloadApp } from '../support/app';
import { createDirectory, pickDirectory, writeDriveFile } from '../support/files';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import {
  answerDialog,
  createLesson,
  getRow,
  getRowTitles,
  linkDirectory,
  runRowAction,
  saveProgress,
  toggleFolder,
} from './libraryScreen';

const FILE_NAMES = ['10.wav', '2.wav', '1.wav'];

async function breakLink(page: Page): Promise<void> {
  await page.evaluate(() => sayback.externalDrive.setConnected(false));
  await reloadApp(page);
}

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

test('a linked folder lists its files in order and copies none', async ({ page }) => {
  await linkDirectory(page, 'Films', FILE_NAMES);

  await expect.poll(() => getRowTitles(page)).toEqual(['Films', '1', '2', '10']);
  expect(await getStorageState(page)).toEqual(EMPTY_STORAGE);
});

test('a linked lesson is segmented when it is first opened', async ({ page }) => {
  await linkDirectory(page, 'Films', ['Roma.wav']);
  await expect(getRow(page, 'Roma')).toContainText('Not segmented');

  await page.getByText('Roma', { exact: true }).tap();
  await getButton(page, 'Close player').tap();

  await expect(getRow(page, 'Roma')).toContainText('3 sentences');
});

test('a cloud file shows that it is not downloaded', async ({ page }) => {
  await page.evaluate(() => sayback.externalDrive.setDownloaded('Films/Roma.wav', false));

  await linkDirectory(page, 'Films', ['Roma.wav']);

  await expect(getRow(page, 'Roma')).toContainText('Length unknown · Not downloaded');
});

test('a broken link shows "Unavailable — relink"', async ({ page }) => {
  await linkDirectory(page, 'Films', FILE_NAMES);

  await breakLink(page);

  await expect(getRow(page, 'Films')).toContainText('Unavailable — relink');
});

test('relinking to a moved directory keeps sentences and progress', async ({ page }) => {
  await linkDirectory(page, 'Films', ['Roma.wav']);
  await page.getByText('Roma', { exact: true }).tap();
  await getButton(page, 'Close player').tap();
  await expect(getRow(page, 'Roma')).toContainText('3 sentences');
  await saveProgress(page, 'Roma', { lastPositionMs: 6000, lastSentenceIndex: 2 });
  await breakLink(page);

  await toggleFolder(page, 'Films');
  await pickDirectory(
    getButton(page, 'Relink'),
    createDirectory('Moved', [createLesson('Roma.wav')]),
  );

  await expect(getRow(page, 'Roma')).toContainText('0:09 · 3 sentences · at 0:06');
});

test('a rescan adds a new file and does not restore a removed lesson', async ({ page }) => {
  await linkDirectory(page, 'Films', FILE_NAMES);
  await runRowAction(page, '2', 'Remove from Library');
  await answerDialog(page, 'Remove');
  await expect(getRow(page, '2')).toHaveCount(0);
  await writeDriveFile(page, 'Films/11.wav', createLesson('11.wav', 6000));
  await reloadApp(page);

  await toggleFolder(page, 'Films');

  await expect.poll(() => getRowTitles(page)).toEqual(['Films', '1', '10', '11']);
});

test('removing a linked folder leaves the original files', async ({ page }) => {
  await linkDirectory(page, 'Films', FILE_NAMES);

  await runRowAction(page, 'Films', 'Remove from Library');
  await answerDialog(page, 'Remove');

  await expect(page.getByText('Import audio or video to start')).toBeVisible();
  const originals = await page.evaluate(() =>
    sayback.services.directoryAccess.listDirectory('drive/Films'),
  );
  expect(originals).toHaveLength(FILE_NAMES.length);
});

test('a copy of a linked lesson stays available when the link breaks', async ({ page }) => {
  await linkDirectory(page, 'Films', ['Roma.wav']);
  await runRowAction(page, 'Roma', 'Import a copy');
  await expect(getRow(page, 'Roma')).toContainText('3 sentences');

  await breakLink(page);
  await toggleFolder(page, 'Films');

  await expect(getRow(page, 'Roma')).toContainText('3 sentences');
});
