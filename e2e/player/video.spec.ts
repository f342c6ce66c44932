import { getDeviceState } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { swipe } from '../support/touch';
import { recordLabels, recordSentenceNumbers } from './history';
import {
  getGesturePoint,
  getPlayer,
  getSentences,
  getText,
  openLesson,
  selectMode,
} from './playerPage';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.train.title);
});

test('continuous mode plays a video across sentences without a countdown', async ({ page }) => {
  await selectMode(page, 'Continuous');
  const getSentenceNumbers = await recordSentenceNumbers(page);
  const getCountdownLabels = await recordLabels(page, 'timer');

  await getButton(page, 'Play').tap();

  await expect.poll(getSentenceNumbers).toContain(3);
  expect(await getCountdownLabels()).toEqual([]);
});

test('pause-at-end mode stops a video at the end of the sentence', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  const [firstSentence] = await getSentences(page);

  await getButton(page, 'Play').tap();
  await expect(getText(page, 'Your turn')).toBeVisible();

  const player = await getPlayer(page);
  expect(player.isPlaying).toBe(false);
  expect(player.positionMs).toBeCloseTo(firstSentence.endMs, -3);
});

test('interval mode counts down between the sentences of a video', async ({ page }) => {
  const getSentenceNumbers = await recordSentenceNumbers(page);
  const getCountdownLabels = await recordLabels(page, 'timer');

  await getButton(page, 'Play').tap();

  await expect.poll(getSentenceNumbers).toContain(2);
  expect(await getCountdownLabels()).toContain('3 seconds left');
});

test('loop mode repeats a sentence of a video', async ({ page }) => {
  await selectMode(page, 'Loop');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await getButton(page, 'Play').tap();
  await expect(getText(page, 'Your turn')).toBeVisible({ timeout: 40_000 });

  expect(await getSentenceNumbers()).toEqual([1, 1, 1]);
});

test('the screen stays awake only while the video runs', async ({ page }) => {
  await getButton(page, 'Play').tap();
  await expect.poll(() => getDeviceState(page)).toMatchObject({ isKeepAwakeEnabled: true });

  await getButton(page, 'Pause').tap();
  await expect.poll(() => getDeviceState(page)).toMatchObject({ isKeepAwakeEnabled: false });
});

test('the full-screen buttons lock the orientation', async ({ page }) => {
  await getButton(page, 'Full screen').tap();
  await expect.poll(() => getDeviceState(page)).toMatchObject({ orientationLock: 'landscape' });

  await getButton(page, 'Exit full screen').tap();
  await expect.poll(() => getDeviceState(page)).toMatchObject({ orientationLock: 'portrait' });
});

test('rotating the phone shows the video full screen with its subtitle', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  await expect(getText(page, SAMPLES.train.sentenceTexts[0])).toBeVisible();
});

test('the subtitle of the next sentence is hidden during the scene before it', async ({ page }) => {
  await selectMode(page, 'Continuous');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  const [, secondSentence] = await getSentences(page);

  await getButton(page, 'Play').tap();

  const positionMs = await page.waitForFunction(
    (text) =>
      document.body.innerText.includes(text) &&
      sayback.stores.playback.getState().getPosition().positionMs,
    secondSentence.text!,
  );
  expect(await positionMs.jsonValue()).toBeGreaterThanOrEqual(secondSentence.startMs - 100);
});

test('a swipe changes the sentence in full screen', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await expect(getButton(page, 'Exit full screen')).toBeVisible();

  await swipe(page, await getGesturePoint(page, 0.75), { x: -180 });

  await expect(getText(page, SAMPLES.train.sentenceTexts[1])).toBeVisible();
});

test('closing the Player from full screen returns to portrait', async ({ page }) => {
  await getButton(page, 'Full screen').tap();

  await getButton(page, 'Close player').tap();

  await expect.poll(() => getDeviceState(page)).toMatchObject({ orientationLock: 'portrait' });
});
