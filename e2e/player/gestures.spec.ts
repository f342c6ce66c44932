import type { Page } from '@playwright/test';

import { getDeviceState, sendAppVisibility } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { doubleTap, getPoint, pressFinger, swipe, tap } from '../support/touch';
import { recordLabels, recordSentenceNumbers } from './history';
import {
  expectPlaying,
  expectSentence,
  getGesturePoint,
  getPlayer,
  getText,
  openLesson,
  playFromSentenceList,
  selectMode,
  swipeWithoutFling,
} from './playerPage';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.market.title);
  await selectMode(page, 'Pause at end');
});

test('a single tap hides the controls and another shows them', async ({ page }) => {
  const point = await getGesturePoint(page);

  await tap(page, point);
  await expect(getButton(page, 'Play')).toHaveCount(0);

  await tap(page, point);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('a tap where a hidden button was only shows the controls', async ({ page }) => {
  const buttonPoint = await getPoint(getButton(page, 'Play'));
  await tap(page, await getGesturePoint(page));
  await expect(getButton(page, 'Play')).toHaveCount(0);

  await tap(page, buttonPoint);

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getText(page, 'Paused')).toBeVisible();
});

test('a double tap plays and another pauses', async ({ page }) => {
  await selectMode(page, 'Continuous');
  const point = await getGesturePoint(page);

  await doubleTap(page, point);
  await expect(getButton(page, 'Pause')).toBeVisible();

  await doubleTap(page, point);
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('a long press from pause passes sentence ends and pauses on release', async ({ page }) => {
  const getSentenceNumbers = await recordSentenceNumbers(page);

  const finger = await pressFinger(page, await getGesturePoint(page));
  await expect.poll(getSentenceNumbers).toContain(3);
  await finger.release();

  await expectPlaying(page, false);
});

test('a swipe to the right plays the previous sentence', async ({ page }) => {
  await playFromSentenceList(page, 4);

  await swipe(page, await getGesturePoint(page, 0.25), { x: 180 });

  await expectSentence(page, 3);
});

test('a swipe from the edge of the screen is left to the system', async ({ page }) => {
  await playFromSentenceList(page, 4);

  await swipe(page, await getGesturePoint(page, 0.02), { x: 180 });
  await swipe(page, await getGesturePoint(page, 0.75), { x: -180 });

  await expectSentence(page, 5);
});

test('twenty quick swipes move twenty sentences', async ({ page }) => {
  const point = await getGesturePoint(page, 0.75);

  for (let swipeIndex = 0; swipeIndex < 20; swipeIndex++) await swipe(page, point, { x: -180 });

  await expectSentence(page, 21);
});

test('a swipe down on the right half lowers the volume', async ({ page }) => {
  const getFeedbackLabels = await recordLabels(page, 'status');

  await swipe(page, await getGesturePoint(page, 0.75), { y: 140 });

  await expect.poll(async () => (await getPlayer(page)).volume).toBeLessThan(0.8);
  expect(await getFeedbackLabels()).toContain('Volume');
  expect((await getDeviceState(page)).brightness).toBeNull();
});

test.describe('after a swipe down on the left half', () => {
  const getBrightness = async (page: Page) => (await getDeviceState(page)).brightness;

  test.beforeEach(async ({ page }) => {
    await swipeWithoutFling(page, await getGesturePoint(page, 0.25), { y: 140 });
    await expect.poll(async () => (await getBrightness(page)) ?? 1).toBeLessThan(0.5);
  });

  test('leaving the Player restores the brightness', async ({ page }) => {
    await getButton(page, 'Close player').tap();

    await expect.poll(() => getBrightness(page)).toBeNull();
  });

  test('leaving the app restores the brightness', async ({ page }) => {
    await sendAppVisibility(page, 'background');

    await expect.poll(() => getBrightness(page)).toBeNull();
  });
});

test('a double tap on the star is not a gesture', async ({ page }) => {
  await doubleTap(page, getButton(page, 'Star sentence 1'));
  // A gesture that follows shows that the earlier touches have been handled.
  const getFeedbackLabels = await recordLabels(page, 'status');
  await doubleTap(page, await getGesturePoint(page));

  await expect.poll(getFeedbackLabels).toEqual(['Play']);
});

test('dragging the progress bar seeks without playing', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Position' });
  const finger = await pressFinger(page, await getPoint(slider, { x: 0.1 }));

  await finger.moveTo(slider);
  await finger.release();

  await expect(slider).toHaveAttribute('aria-valuetext', /^(0:59|1:00) of 2:00$/);
  await expectPlaying(page, false);
});
