import type { Page } from '@playwright/test';

import { reloadApp } from '../support/app';
import { setFaults } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { drag, pressFinger } from '../support/touch';
import { addLargeLibrary } from './largeLibrary';
import { getRowTitles, runRowAction, waitForSheetsToClose } from './libraryScreen';

async function openReorderView(page: Page, itemCount: number): Promise<void> {
  await addLargeLibrary(page, { folderCount: 1, itemsPerFolder: itemCount });
  await runRowAction(page, 'Course 1', 'Reorder lessons');
  await waitForSheetsToClose(page);
}

function dragFirstRowToLast(page: Page): Promise<void> {
  const handles = page.getByTestId('reorder-handle');
  return drag(page, handles.first(), handles.last());
}

function getSavedTitles(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Object.values(sayback.stores.library.getState().items)
      .sort((first, second) => first.sortIndex - second.sortIndex)
      .map((item) => item.title),
  );
}

test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

test('a dragged lesson keeps its position after a reload', async ({ page }) => {
  const expectedTitles = ['Track 1.2', 'Track 1.3', 'Track 1.1'];
  await openReorderView(page, 3);

  await dragFirstRowToLast(page);
  await expect.poll(() => getSavedTitles(page)).toEqual(expectedTitles);
  await reloadApp(page);

  await expect.poll(() => getRowTitles(page)).toEqual(['Course 1', ...expectedTitles]);
});

test('the handle drags without a long press', async ({ page }) => {
  await openReorderView(page, 3);

  const finger = await pressFinger(page, page.getByTestId('reorder-handle').first());
  await finger.moveBy({ y: 80 });

  await expect
    .poll(() => getRowTitles(page, 'reorder-row'))
    .toEqual(['Track 1.2', 'Track 1.1', 'Track 1.3']);
});

test('an arrow button moves a lesson by one position', async ({ page }) => {
  await openReorderView(page, 3);

  await getButton(page, 'Move Track 1.3 up').tap();

  await expect
    .poll(() => getRowTitles(page, 'reorder-row'))
    .toEqual(['Track 1.1', 'Track 1.3', 'Track 1.2']);
});

test('a drag that cannot be saved is undone', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(/^Write failed/);
  await openReorderView(page, 3);
  await setFaults(page, { databaseWrite: 'failed' });

  await dragFirstRowToLast(page);

  await expect(page.getByText('Could not save that change')).toBeVisible();
  await expect
    .poll(() => getRowTitles(page, 'reorder-row'))
    .toEqual(['Track 1.1', 'Track 1.2', 'Track 1.3']);
});

test('a large folder is reordered beyond its first window', async ({ page }) => {
  await openReorderView(page, 500);

  await getButton(page, 'Show later lessons').tap();
  await getButton(page, 'Move Track 1.101 up').tap();

  await expect
    .poll(async () => (await getSavedTitles(page)).slice(98, 102))
    .toEqual(['Track 1.99', 'Track 1.101', 'Track 1.100', 'Track 1.102']);
});
