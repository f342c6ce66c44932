import { EMPTY_STORAGE, getStorageState } from '../import/importSheet';
import { reloadApp } from '../support/app';
import { setFaults } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import {
  answerDialog,
  createFolder,
  findAddAction,
  getRow,
  getRowTitles,
  runRowAction,
  submitName,
  toggleFolder,
  waitForSheetsToClose,
} from './libraryScreen';

test.describe('in an empty library', () => {
  test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

  test('a created and renamed folder survives a reload', async ({ page }) => {
    await createFolder(page, 'Italian');

    await runRowAction(page, 'Italian', 'Rename');
    await submitName(page, '  Italiano "A1" 100% ');
    await waitForSheetsToClose(page);
    await reloadApp(page);

    await expect(getRow(page, 'Italiano "A1" 100%')).toBeVisible();
  });

  test('a folder created inside another is hidden when its parent collapses', async ({ page }) => {
    await createFolder(page, 'Italian');
    await runRowAction(page, 'Italian', 'New folder');
    await submitName(page, 'Unit 1');
    await getRow(page, 'Unit 1').waitFor();

    await toggleFolder(page, 'Italian');

    await expect.poll(() => getRowTitles(page)).toEqual(['Italian']);
  });

  for (const { name, message } of [
    { name: '   ', message: 'Enter a name.' },
    { name: 'x'.repeat(81), message: 'Use 80 characters or fewer.' },
  ]) {
    test(`an invalid folder name shows "${message}" beside the field`, async ({ page }) => {
      await (await findAddAction(page, 'New folder')).tap();

      await submitName(page, name);

      await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(message);
    });
  }

  test('declining to discard a typed name restores it', async ({ page }) => {
    await (await findAddAction(page, 'New folder')).tap();
    await page.getByRole('textbox').fill('Italian');
    await expect(page.getByRole('dialog')).toHaveCount(1);

    await getButton(page, 'Dismiss sheet').tap({ position: { x: 100, y: 100 } });
    await answerDialog(page, 'Cancel');

    await expect(page.getByRole('textbox')).toHaveValue('Italian');
  });

  test('a failed save is reported and keeps the typed name', async ({
    page,
    allowConsoleMessage,
  }) => {
    allowConsoleMessage(/^Write failed/);
    await setFaults(page, { databaseWrite: 'failed' });
    await (await findAddAction(page, 'New folder')).tap();

    await submitName(page, 'Italian');

    await expect(page.getByText('Could not save that change')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue('Italian');
  });
});

test.describe('in the sample library', () => {
  test.beforeEach(({ openApp }) => openApp());

  test('a folder moves into another with its lessons', async ({ page }) => {
    await runRowAction(page, 'Spanish B1', 'Move');
    await getButton(page.getByRole('dialog'), 'French A2').tap();

    await expect(getRow(page, 'French A2')).toContainText('5 lessons');
  });

  test('deleting a folder first says what will go', async ({ page }) => {
    await runRowAction(page, 'French A2', 'Delete');

    await expect(page.getByRole('alertdialog')).toContainText(
      '3 lessons will be deleted from this phone',
    );
  });

  test('cancelling a deletion keeps the folder', async ({ page }) => {
    await runRowAction(page, 'French A2', 'Delete');

    await answerDialog(page, 'Cancel');

    await expect(getRow(page, SAMPLES.cafe.title)).toBeVisible();
  });

  test('deleting every folder removes all files and shows the empty state', async ({ page }) => {
    for (const name of ['French A2', 'Spanish B1']) {
      await runRowAction(page, name, 'Delete');
      await answerDialog(page, 'Delete');
    }

    await expect(page.getByText('Import audio or video to start')).toBeVisible();
    await expect.poll(() => getStorageState(page)).toEqual(EMPTY_STORAGE);
  });
});
