import { expect, test } from '../support/fixture';
import { addLargeLibrary, expandAllFolders, scrollLibrary } from './largeLibrary';
import { createFolder, getRow } from './libraryScreen';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ seed: 'none' });
  await addLargeLibrary(page);
});

test('5,000 items in 200 expanded folders mount at most 40 rows', async ({ page }) => {
  await expandAllFolders(page);
  await getRow(page, 'Track 1.1').waitFor();

  await scrollLibrary(page, 150_000);

  expect(await page.getByTestId('library-row').count()).toBeLessThanOrEqual(40);
});

test('a new folder at the end of a long list is scrolled into view', async ({ page }) => {
  await createFolder(page, 'Italian');

  await expect(getRow(page, 'Italian')).toBeInViewport();
});
