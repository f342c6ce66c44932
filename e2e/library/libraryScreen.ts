import type { Locator, Page } from '@playwright/test';

import { createWave } from '../support/createWave';
import { createDirectory, pickDirectory } from '../support/files';
import { expect } from '../support/fixture';
import { getButton } from '../support/getButton';

/** Three sentences. */
const LESSON_DURATION_MS = 9000;

export function createLesson(name: string, durationMs = LESSON_DURATION_MS) {
  return { name, content: createWave(durationMs) };
}

/** The row of the folder or item called `name`. */
export function getRow(page: Page, name: string): Locator {
  return page.getByTestId('library-row').filter({ has: page.getByText(name, { exact: true }) });
}

/** Sorts by position, because a recycling list keeps no document order. */
export function getRowTitles(page: Page, testId = 'library-row'): Promise<string[]> {
  return page
    .getByTestId(testId)
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => (row as HTMLElement).innerText.trim().split('\n')[0]),
    );
}

export function waitForSheetsToClose(page: Page): Promise<void> {
  return expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openSheet(page: Page, buttonName: string): Promise<Locator> {
  await waitForSheetsToClose(page);
  await getButton(page, buttonName).tap();
  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport();
  return page.getByRole('dialog');
}

/** Opens the add menu and returns its button for `action`. */
export async function findAddAction(page: Page, action: string): Promise<Locator> {
  return getButton(await openSheet(page, 'Add to Library'), action);
}

/** Opens the action sheet of the row called `name` and returns its button for `action`. */
export async function findRowAction(page: Page, name: string, action: string): Promise<Locator> {
  return getButton(await openSheet(page, `More actions for ${name}`), action);
}

export async function runRowAction(page: Page, name: string, action: string): Promise<void> {
  await (await findRowAction(page, name, action)).tap();
}

export async function toggleFolder(page: Page, name: string): Promise<void> {
  await getRow(page, name).getByText(name, { exact: true }).tap();
}

export async function submitName(page: Page, name: string): Promise<void> {
  // The field takes the focus when its sheet has slid in.
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.getByRole('textbox').fill(name);
  await getButton(page, /^(Create|Save)$/).tap();
}

export async function createFolder(page: Page, name: string): Promise<void> {
  await (await findAddAction(page, 'New folder')).tap();
  await submitName(page, name);
  await waitForSheetsToClose(page);
}

export async function answerDialog(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole('alertdialog'), buttonName).tap();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
}

export async function linkDirectory(page: Page, name: string, fileNames: string[]): Promise<void> {
  const directory = createDirectory(
    name,
    fileNames.map((fileName) => createLesson(fileName)),
  );
  await pickDirectory(await findAddAction(page, 'Link Folder'), directory);
  await expect(getRow(page, name)).toContainText('Linked');
  await waitForSheetsToClose(page);
}

/** Saves progress as the Player would, without playing in real time. */
export function saveProgress(
  page: Page,
  title: string,
  progress: { lastPositionMs: number; lastSentenceIndex: number } | 'finished',
) {
  return page.evaluate(
    ([itemTitle, savedProgress]) => {
      const { items, updateItem } = sayback.stores.library.getState();
      const item = Object.values(items).find((candidate) => candidate.title === itemTitle)!;
      const timestamp = new Date().toISOString();
      const changes = savedProgress === 'finished' ? { finishedAt: timestamp } : savedProgress;
      return updateItem(item.id, { ...changes, lastPlayedAt: timestamp });
    },
    [title, progress] as const,
  );
}
