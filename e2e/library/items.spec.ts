import type { Page } from '@playwright/test';

import { reloadApp } from '../support/app';
import { getPlayers } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { longPress } from '../support/touch';
import {
  answerDialog,
  getRow,
  getRowTitles,
  runRowAction,
  saveProgress,
  submitName,
  waitForSheetsToClose,
} from './libraryScreen';

const { cafe, station, market, hotel, train } = SAMPLES;

async function isAnyPlayerPlaying(page: Page): Promise<boolean> {
  return (await getPlayers(page)).some((player) => player.isPlaying);
}

async function selectTwoLessons(page: Page): Promise<void> {
  await longPress(page, page.getByText(cafe.title));
  await page.getByRole('checkbox', { name: market.title }).tap();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
}

async function continueMarketLesson(page: Page): Promise<void> {
  await saveProgress(page, market.title, { lastPositionMs: 36_000, lastSentenceIndex: 11 });
  await getButton(page, `Continue ${market.title}`).tap();
  await expect.poll(() => isAnyPlayerPlaying(page)).toBe(true);
}

test.beforeEach(({ openApp }) => openApp());

test('a row shows the duration, sentence count and last position', async ({ page }) => {
  await saveProgress(page, market.title, { lastPositionMs: 94_000, lastSentenceIndex: 28 });

  await expect(getRow(page, market.title)).toContainText('2:00 · 36 sentences · at 1:34');
});

test('the Continue card plays and pauses without leaving the Library', async ({ page }) => {
  await continueMarketLesson(page);

  await getButton(page, `Pause ${market.title}`).tap();

  await expect(getButton(page, `Continue ${market.title}`)).toBeVisible();
  expect(await isAnyPlayerPlaying(page)).toBe(false);
});

test('deleting the playing lesson stops it and removes the Continue card', async ({ page }) => {
  await continueMarketLesson(page);

  await runRowAction(page, market.title, 'Delete');
  await answerDialog(page, 'Delete');

  await expect(page.getByText(market.title)).toHaveCount(0);
  expect(await isAnyPlayerPlaying(page)).toBe(false);
});

test('a renamed lesson keeps its title after a reload', async ({ page }) => {
  await runRowAction(page, cafe.title, 'Rename');
  await submitName(page, 'カフェで ☕');
  await waitForSheetsToClose(page);
  await reloadApp(page);

  await expect(getRow(page, 'カフェで ☕')).toBeVisible();
});

test('selected lessons move to the end of another folder', async ({ page }) => {
  await selectTwoLessons(page);

  await getButton(page, 'Move selected lessons').tap();
  await getButton(page.getByRole('dialog'), 'Spanish B1').tap();

  await expect
    .poll(() => getRowTitles(page))
    .toEqual([
      'French A2',
      station.title,
      'Spanish B1',
      hotel.title,
      train.title,
      cafe.title,
      market.title,
    ]);
});

test('a lesson moves into a folder created from the move picker', async ({ page }) => {
  await runRowAction(page, cafe.title, 'Move');

  await getButton(page, 'New folder').tap();
  await submitName(page, 'Review');

  await expect(getRow(page, 'Review')).toContainText('1 lesson');
});

test('selected lessons are deleted together', async ({ page }) => {
  await selectTwoLessons(page);

  await getButton(page, 'Delete selected lessons').tap();
  await answerDialog(page, 'Delete');

  await expect
    .poll(() => getRowTitles(page))
    .toEqual(['French A2', station.title, 'Spanish B1', hotel.title, train.title]);
});

test('search finds a title typed without its accents', async ({ page }) => {
  await getButton(page, 'Search lessons').tap();

  await page.getByRole('textbox').fill('ULTIMO');

  await expect(page.getByTestId('library-row')).toHaveText([new RegExp(train.title)]);
});

test('search without a match says so', async ({ page }) => {
  await getButton(page, 'Search lessons').tap();

  await page.getByRole('textbox').fill('Kapitel');

  await expect(page.getByRole('heading', { name: 'No lessons found' })).toBeVisible();
});
