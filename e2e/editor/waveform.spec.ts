import type { Page } from '@playwright/test';

import { reloadApp } from '../support/app';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { countCommits, installCommitCounter } from '../support/reactCommits';
import { SAMPLES } from '../support/samples';
import { getPoint, pinch, pressFinger, tap } from '../support/touch';
import {
  getRow,
  getRows,
  getWaveform,
  openEditScreen,
  readWindowSeconds,
  selectFirstBoundary,
  tapWaveform,
} from './editScreen';
import {
  countEditElements,
  importGeneratedLesson,
  TWO_HOURS_MS,
  TWO_MINUTES_MS,
  waitForAnalysis,
} from './generatedLessons';

async function tapOverview(page: Page, fraction: number) {
  await tap(page, await getPoint(page.getByTestId('waveform-overview'), { x: fraction }));
}

test.describe('a 2-minute lesson', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openEditScreen(page, SAMPLES.market.title);
  });

  test('a pinch zooms in', async ({ page }) => {
    await pinch(page, getWaveform(page), { fromDistance: 60, toDistance: 240 });

    const spanSeconds =
      (await readWindowSeconds(page, 'end')) - (await readWindowSeconds(page, 'start'));
    expect(spanSeconds).toBeLessThan(6);
  });

  test('the list follows a tap on the overview', async ({ page }) => {
    await tapOverview(page, 0.97);

    await expect(getRow(page, SAMPLES.market.sentenceCount)).toBeInViewport();
  });

  test('the window follows playback past its end', async ({ page }) => {
    await tapWaveform(page, 8800);

    await getButton(page, 'Play').tap();

    await expect.poll(() => readWindowSeconds(page, 'start')).toBeGreaterThan(5);
  });
});

test.describe('a 2-hour lesson', () => {
  test.beforeEach(async ({ page, openApp }) => {
    test.slow();
    await installCommitCounter(page);
    await openApp({ seed: 'none' });
    await importGeneratedLesson(page, 'Short', TWO_MINUTES_MS);
    await importGeneratedLesson(page, 'Long', TWO_HOURS_MS);
    await waitForAnalysis(page);
  });

  test('draws as many elements and rows as a 2-minute one', async ({ page }) => {
    async function countMounted(title: string, middleNumber: number) {
      await openEditScreen(page, title);
      await tapOverview(page, 0.5);
      await expect(getRow(page, middleNumber)).toBeInViewport();
      return { elements: await countEditElements(page), rows: await getRows(page).count() };
    }

    const short = await countMounted('Short', 21);
    await reloadApp(page);
    const long = await countMounted('Long', 1201);

    expect(long.elements / short.elements).toBeLessThanOrEqual(1.2);
    expect(long.rows / short.rows).toBeLessThanOrEqual(1.2);
  });

  test('pans without rendering a component', async ({ page }) => {
    await openEditScreen(page, 'Long');
    await expect(getButton(page, 'Re-detect · 2,400')).toBeVisible();
    const selectionCommitCount = await countCommits(page, () => selectFirstBoundary(page));
    const finger = await pressFinger(page, await getPoint(getWaveform(page), { x: 0.95 }), 40);
    await finger.moveBy({ x: -20 });

    const panCommitCount = await countCommits(page, () => finger.moveBy({ x: -280 }));

    expect(await readWindowSeconds(page, 'start')).toBeGreaterThan(5);
    expect(selectionCommitCount).toBeGreaterThan(0);
    expect(panCommitCount).toBe(0);
  });
});
