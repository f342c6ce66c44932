import type { Locator, Page } from '@playwright/test';

import { findAddAction, waitForSheetsToClose } from '../library/libraryScreen';
import { chooseFiles, type TestFile } from '../support/files';
import { getButton } from '../support/getButton';

/** Two cues. */
export const VALID_SUBTITLES =
  '1\n00:00:00,000 --> 00:00:02,000\nBonjour.\n\n2\n00:00:03,000 --> 00:00:05,000\nMerci.\n';
/** Line 6 has no valid end time. */
export const MALFORMED_SUBTITLES = VALID_SUBTITLES.replace('00:00:05,000', 'later');

export function getEntry(page: Page, fileName: string): Locator {
  return page.getByTestId('import-row').filter({ has: page.getByText(fileName, { exact: true }) });
}

export async function importFiles(page: Page, files: TestFile[]): Promise<void> {
  await chooseFiles(await findAddAction(page, 'Import files'), files);
}

/** Waits for the import to end, and closes its sheet. */
export async function finishImport(page: Page): Promise<void> {
  await getButton(page, 'Done').tap();
  await waitForSheetsToClose(page);
}

/** Resolves to the app's stored files and to the files that its items refer to. */
export function getStorageState(page: Page) {
  return page.evaluate(async () => {
    const { fileStorage } = sayback.services;
    const files = [
      ...(await fileStorage.listFiles('media')),
      ...(await fileStorage.listFiles('temporary')),
    ];
    const items = Object.values(sayback.stores.library.getState().items);
    return {
      storedPaths: files.map((file) => file.relativePath).sort(),
      recordedPaths: items
        .filter((item) => !item.linked)
        .map((item) => item.fileUri)
        .sort(),
    };
  });
}

export const EMPTY_STORAGE = { storedPaths: [], recordedPaths: [] };
