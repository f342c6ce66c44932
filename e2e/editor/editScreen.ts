import { expect, type Locator, type Page } from '@playwright/test';

import {
  clampStart,
  convertTimeToX,
  DEFAULT_SPAN_MS,
} from '../../src/components/editor/waveform/projection';
import { getButton } from '../support/getButton';
import { getPoint, tap, type Point } from '../support/touch';

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export const getWaveform = (page: Page) => getSlider(page, 'Waveform');
export const getCursorTime = (page: Page) => page.getByTestId('cursor-time');
export const getRows = (page: Page) => getButton(page, /^Play sentence \d/);
export const getRow = (page: Page, number: number) => getButton(page, `Play sentence ${number}`);

/** Opens the lesson from the Library and pauses it. */
export async function openPlayer(page: Page, title: string): Promise<void> {
  await page.getByText(title, { exact: true }).last().tap();
  await page.waitForFunction(() => sayback.stores.playback.getState().loadStatus === 'ready');
  await page.evaluate(() => {
    sayback.stores.playback.getState().pausePlayback();
    sayback.stores.playback.getState().seekToPosition(0);
  });
}

/** Opens Edit with the cursor at the start of the lesson. */
export async function openEditScreen(page: Page, title: string): Promise<void> {
  await openPlayer(page, title);
  await getButton(page, 'Edit sentences').tap();
  await expect(page.getByRole('heading', { name: 'Edit sentences' })).toBeVisible();
}

export function readSentences(page: Page) {
  return page.evaluate(() => sayback.stores.segmentation.getState().sentences);
}

/** Valid while the waveform shows the window that it opened with, on a lesson longer than that. */
export async function getPointAtTime(page: Page, timeMs: number): Promise<Point> {
  const startMs = clampStart(-Infinity, DEFAULT_SPAN_MS, Infinity);
  const x = convertTimeToX({ startMs, spanMs: DEFAULT_SPAN_MS, width: 1 }, timeMs);
  return getPoint(getWaveform(page), { x });
}

export async function tapWaveform(page: Page, timeMs: number): Promise<void> {
  await tap(page, await getPointAtTime(page, timeMs));
}

/** Selects the end of the first sentence and returns its time. */
export async function selectFirstBoundary(page: Page): Promise<number> {
  const [{ endMs }] = await readSentences(page);
  await tapWaveform(page, endMs);
  await expect(getSlider(page, 'Selected boundary')).toBeVisible();
  return endMs;
}

export async function setSlider(page: Page, name: string, fraction: number): Promise<void> {
  await tap(page, await getPoint(getSlider(page, name), { x: fraction }));
}

/** Tapping a sheet that is still off screen would scroll the page to it. */
export async function tapInSheet(target: Locator): Promise<void> {
  await expect(target).toBeInViewport({ ratio: 1 });
  await target.tap();
}

export async function openShiftCard(page: Page): Promise<void> {
  await getButton(page, 'More actions').tap();
  await tapInSheet(getButton(page, 'Shift all timings'));
}

/** Reads a window label such as "1:32" or "1:02:10" in seconds. */
export async function readWindowSeconds(page: Page, edge: 'start' | 'end'): Promise<number> {
  const text = await page.getByTestId(`window-${edge}`).inputValue();
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
