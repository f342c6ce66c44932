import { expect, type Page } from '@playwright/test';

import { getRow, waitForSheetsToClose } from '../library/libraryScreen';
import { getPlayers } from '../support/controls';
import { getButton } from '../support/getButton';
import { getPoint, pressFinger } from '../support/touch';

const FINGER_REST_MS = 200;

type ModeName = 'Continuous' | 'Pause at end' | 'Interval' | 'Loop';

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

/** The visible elements with this text. The Library stays mounted behind the Player. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getCountdown(page: Page) {
  return page.getByRole('timer', { name: /seconds? left/ });
}

export function getFeedback(page: Page, name: string) {
  return page.getByRole('status', { name, exact: true });
}

/** A point of the gesture area that is on the card and on no control. `x` is in 0..1. */
export function getGesturePoint(page: Page, x = 0.5) {
  return getPoint(page.getByRole('group', { name: 'Player gestures' }), { x, y: 0.42 });
}

/** Stops the finger before lifting it, because Chromium drops a tap that follows a fling. */
export async function swipeWithoutFling(
  page: Page,
  start: { x: number; y: number },
  offset: { x?: number; y?: number },
) {
  const finger = await pressFinger(page, start, 2);
  await finger.moveBy(offset);
  await page.waitForTimeout(FINGER_REST_MS);
  await finger.release();
}

/** The media player of the open lesson. */
export async function getPlayer(page: Page) {
  return (await getPlayers(page))[0];
}

export function getSentences(page: Page) {
  return page.evaluate(() => sayback.stores.playback.getState().sentences);
}

export async function expectPlaying(page: Page, isPlaying: boolean) {
  await expect
    .poll(async () => (await getPlayer(page)).isPlaying, { intervals: [50] })
    .toBe(isPlaying);
}

export async function expectSentence(page: Page, sentenceNumber: number) {
  await expect(getText(page, new RegExp(`^Sentence ${sentenceNumber} / `))).toBeVisible();
}

export async function tapLesson(page: Page, title: string) {
  await page.evaluate((itemTitle) => {
    const { library, folderExpansion } = sayback.stores;
    const item = Object.values(library.getState().items).find(({ title }) => title === itemTitle)!;
    folderExpansion.getState().revealFolder(item.folderId);
  }, title);
  await getRow(page, title).getByText(title, { exact: true }).tap();
  await expect(getButton(page, 'Close player')).toBeVisible();
}

export async function dismissGestureHint(page: Page) {
  await page.evaluate(() =>
    sayback.stores.settings.getState().updateSettings({ hasSeenGestureHint: true }),
  );
}

/** Opens a lesson from the Library, without the gesture hint, and leaves it paused. */
export async function openLesson(page: Page, title: string) {
  await dismissGestureHint(page);
  await tapLesson(page, title);
  await expect(getButton(page, 'Replay')).toBeEnabled();
}

export async function selectMode(page: Page, name: ModeName) {
  await getRadio(page, name).tap();
  await expect(getRadio(page, name)).toBeChecked();
}

async function closeSettingSheet(page: Page) {
  await getButton(page, 'Done').tap();
  await waitForSheetsToClose(page);
}

export function openSettingSheet(page: Page, settingName: string) {
  return getButton(page, new RegExp(`^${settingName}: `)).tap();
}

export async function selectPreset(page: Page, settingName: string, valueText: string) {
  await openSettingSheet(page, settingName);
  await getRadio(page, valueText).tap();
  await closeSettingSheet(page);
}

export async function enableOption(page: Page, settingName: string, optionName: string) {
  await openSettingSheet(page, settingName);
  await page.getByRole('switch', { name: optionName }).tap();
  await closeSettingSheet(page);
}

/** Taps the backdrop above the sheet. */
export async function dismissSheet(page: Page) {
  await getButton(page, 'Dismiss sheet').tap({ position: { x: 20, y: 20 } });
  await waitForSheetsToClose(page);
}

export function getSentenceRow(page: Page, sentenceNumber: number) {
  return page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${sentenceNumber} `) });
}

export async function playFromSentenceList(page: Page, sentenceNumber: number) {
  await getButton(page, 'Sentences').tap();
  await getSentenceRow(page, sentenceNumber).tap();
  await waitForSheetsToClose(page);
}

export async function finishLesson(page: Page, sentenceCount: number) {
  await selectMode(page, 'Pause at end');
  await playFromSentenceList(page, sentenceCount);
  await expect(getText(page, 'Finished')).toBeVisible();
}

/** Resolves when the library's earlier writes have been committed. */
export function waitForWrites(page: Page) {
  return page.evaluate(() => sayback.stores.library.getState().commitChange(() => null));
}
