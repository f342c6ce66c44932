import type { Page } from '@playwright/test';

import { createFolder, createItem } from '../../src/domain/library/createEntities';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

/** Writes the records of analyzed items, without media files: "Course 1" holds "Track 1.1" and so on. */
export async function addLargeLibrary(
  page: Page,
  { folderCount = 200, itemsPerFolder = 25 } = {},
): Promise<void> {
  const folders = Array.from({ length: folderCount }, (_, index) =>
    createFolder({
      id: `folder-${index}`,
      name: `Course ${index + 1}`,
      parentId: null,
      sortIndex: index,
      createdAt: CREATED_AT,
    }),
  );
  const items = folders.flatMap((folder, folderIndex) =>
    Array.from({ length: itemsPerFolder }, (_, index) =>
      createItem({
        id: `item-${folderIndex}-${index}`,
        folderId: folder.id,
        fileName: `Track ${folderIndex + 1}.${index + 1}.mp3`,
        fileUri: `media/item-${folderIndex}-${index}.mp3`,
        mediaType: 'audio',
        sizeBytes: 3_000_000,
        durationMs: 180_000,
        segStatus: 'ready',
        sentenceCount: 48,
        hasWaveform: true,
        sortIndex: index,
        createdAt: CREATED_AT,
      }),
    ),
  );
  await page.evaluate(async (json) => {
    await sayback.stores.library.getState().commitChange(() => JSON.parse(json));
  }, JSON.stringify({ folders, items }));
}

export function expandAllFolders(page: Page): Promise<void> {
  return page.evaluate(() => {
    const folderIds = Object.keys(sayback.stores.library.getState().folders);
    // The folder expanded last is scrolled into view.
    sayback.stores.folderExpansion.setState({ expandedFolderIds: new Set(folderIds.reverse()) });
  });
}

/** Scrolls the Library by `distance` points and waits until rows fill the new position. */
export async function scrollLibrary(page: Page, distance: number): Promise<void> {
  await page.getByTestId('folder-tree').evaluate(async (list, scrollDistance) => {
    const scroller = [list, ...list.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto',
    )!;
    scroller.scrollTop += scrollDistance;
    do await new Promise(requestAnimationFrame);
    while (
      !document
        .elementsFromPoint(100, 400)
        .some((element) => element.querySelector(':scope > [data-testid="library-row"]'))
    );
  }, distance);
}
