import type { Page } from '@playwright/test';

import {
  createLesson,
  findAddAction,
  findRowAction,
  getRow,
  getRowTitles,
  waitForSheetsToClose,
} from '../library/libraryScreen';
import { reloadApp } from '../support/app';
import { setFaults } from '../support/controls';
import {
  chooseFiles,
  createDirectory,
  deliverIncomingFiles,
  pickDirectory,
} from '../support/files';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { EMPTY_STORAGE, finishImport, getEntry, getStorageState, importFiles } from './importSheet';

async function startStalledImport(page: Page): Promise<void> {
  await setFaults(page, { copy: 'stalled', copyFileName: '1.wav' });
  await importFiles(page, [createLesson('1.wav'), createLesson('2.wav')]);
  await expect(getEntry(page, '1.wav')).toContainText('Copying');
}

test.describe('into an empty library', () => {
  test.beforeEach(({ openApp }) => openApp({ seed: 'none' }));

  test('picked files arrive in natural order and survive a reload', async ({ page }) => {
    await importFiles(
      page,
      ['10.wav', '2.WAV', '1.wav'].map((name) => createLesson(name)),
    );
    await finishImport(page);
    await reloadApp(page);

    await expect.poll(() => getRowTitles(page)).toEqual(['My lessons', '1', '2', '10']);
  });

  test('a whole directory keeps its subdirectories and skips hidden files', async ({ page }) => {
    const files = ['Intro.wav', 'Unit 2/b.wav', 'Unit 10/c.wav', '._Intro.wav'].map((name) =>
      createLesson(name),
    );

    await pickDirectory(
      await findAddAction(page, 'Import a whole folder'),
      createDirectory('Genki', files),
    );
    await finishImport(page);

    await expect.poll(() => getRowTitles(page)).toEqual(['Genki', 'Unit 2', 'Unit 10', 'Intro']);
  });

  test('a copy shows its progress in bytes', async ({ page }) => {
    await startStalledImport(page);

    await expect(getEntry(page, '1.wav')).toContainText('Copying · 45 KB of 72 KB');
  });

  test('cancelling one file lets the next one import', async ({ page }) => {
    await startStalledImport(page);

    await getButton(page, 'Cancel 1.wav').tap();
    await finishImport(page);

    await expect.poll(() => getRowTitles(page)).toEqual(['My lessons', '2']);
  });

  test('Cancel all leaves no file or row', async ({ page }) => {
    await startStalledImport(page);

    await getButton(page, 'Cancel all').tap();

    await expect(page.getByRole('heading', { name: 'Nothing imported' })).toBeVisible();
    expect(await getStorageState(page)).toEqual(EMPTY_STORAGE);
  });

  test('the banner leads back to an import that continues in the background', async ({ page }) => {
    await startStalledImport(page);
    await getButton(page, 'Continue in background').tap();
    await waitForSheetsToClose(page);

    await getButton(page, /^Importing/).tap();

    await expect(getEntry(page, '1.wav')).toContainText('Copying');
  });

  test('a failure in the background stays available for review', async ({ page }) => {
    await startStalledImport(page);
    await getButton(page, 'Continue in background').tap();
    await waitForSheetsToClose(page);

    await setFaults(page, { copy: 'ioFailed' });
    await getButton(page, /1 file to review/).tap();

    await expect(getEntry(page, '1.wav')).toContainText('Could not');
  });

  test('a full disk is reported', async ({ page }) => {
    await setFaults(page, { copy: 'outOfSpace' });

    await importFiles(page, [createLesson('1.wav')]);

    await expect(getEntry(page, '1.wav')).toContainText('Not enough free space');
  });

  test('a second import of a file is reported as a duplicate', async ({ page }) => {
    await importFiles(page, [createLesson('1.wav')]);
    await finishImport(page);

    await importFiles(page, [createLesson('1.wav')]);

    await expect(getEntry(page, '1.wav')).toContainText('Already imported');
  });

  test('the review filter lists only the files that were not imported', async ({ page }) => {
    const lessons = Array.from({ length: 12 }, (_, index) => createLesson(`${index}.wav`, 1000));
    await importFiles(page, [...lessons, { name: 'Workbook.pdf', content: '%PDF' }]);

    await page.getByText('To review 1').tap();

    await expect.poll(() => getRowTitles(page, 'import-row')).toEqual(['Workbook.pdf']);
  });

  test('10,000 files mount only the visible rows', async ({ page }) => {
    await setFaults(page, { copy: 'stalled' });

    await page.evaluate(() =>
      sayback.controls.deliverIncomingFiles(
        Array.from({ length: 10_000 }, (_, index) => ({
          name: `${index}.wav`,
          uri: URL.createObjectURL(new Blob([`${index}`])),
          sizeBytes: 1000,
          isTemporaryCopy: false,
        })),
      ),
    );

    await expect(page.getByText('0 of 10,000')).toBeVisible();
    await expect(getEntry(page, '5.wav')).toBeInViewport();
    expect(await page.getByTestId('import-row').count()).toBeLessThanOrEqual(40);
  });
});

test("a folder's Import action imports into that folder", async ({ page, openApp }) => {
  await openApp();

  await chooseFiles(await findRowAction(page, 'French A2', 'Import files'), [
    createLesson('Extra.wav'),
  ]);
  await expect(page.getByText(/^Into\s*French A2$/)).toBeVisible();
  await finishImport(page);

  await expect(getRow(page, 'French A2')).toContainText('4 lessons');
});

test('a file opened from another app shows the Import sheet over the Player', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByText(SAMPLES.cafe.title).tap();
  await getButton(page, 'Close player').waitFor();

  await deliverIncomingFiles(page, [createLesson('Shared.wav')]);

  await expect(getEntry(page, 'Shared.wav')).toContainText('Imported');
});
