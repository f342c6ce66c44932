import type { Page } from '@playwright/test';

/** The library's items in folder order, as the stores hold them. */
export function getLessons(page: Page) {
  return page.evaluate(() => {
    const { folders, items } = sayback.stores.library.getState();
    return Object.values(folders)
      .sort((first, second) => first.sortIndex - second.sortIndex)
      .flatMap((folder) =>
        Object.values(items)
          .filter((item) => item.folderId === folder.id)
          .sort((first, second) => first.sortIndex - second.sortIndex)
          .map((item) => ({ ...item, folderName: folder.name })),
      );
  });
}
