import { reloadApp } from '../support/app';
import { getDeviceState, setFaults } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { swipe } from '../support/touch';
import {
  dismissSheet,
  expectSentence,
  finishLesson,
  getCountdown,
  getGesturePoint,
  getPlayer,
  getRadio,
  getSentences,
  getText,
  openLesson,
  openSettingSheet,
  playFromSentenceList,
  selectMode,
  tapLesson,
  waitForWrites,
} from './playerPage';
import { LONG_TEXT, openLessonWithText, openNewLesson } from './testLessons';

test('after a reload the lesson resumes at the start of its last sentence', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.market.title);
  await selectMode(page, 'Pause at end');
  await playFromSentenceList(page, 5);
  await expect(getText(page, 'Your turn')).toBeVisible();
  await getButton(page, 'Close player').tap();
  await waitForWrites(page);

  await reloadApp(page);
  await openLesson(page, SAMPLES.market.title);

  await expectSentence(page, 5);
  expect((await getPlayer(page)).positionMs).toBeCloseTo((await getSentences(page))[4].startMs, -2);
});

test('the countdown runs in a window too short for its ring', async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.station.title);
  await page.setViewportSize({ width: 844, height: 390 });

  await getButton(page, 'Play').tap();

  // The fixture fails the test on the console error of an invalid radius.
  await expect(getCountdown(page)).toBeAttached();
});

test('a finished lesson offers the next lesson', async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
  await finishLesson(page, SAMPLES.cafe.sentenceCount);

  await getButton(page, 'Play next lesson').tap();

  await expect(page.getByRole('heading', { name: SAMPLES.station.title })).toBeVisible();
  await expect(getText(page, 'Your turn')).toBeVisible();
});

test('the sentence modes turn on when the analysis finishes', async ({ page, openApp }) => {
  await openApp({ seed: 'none', faults: { analysis: 'stalled' } });
  await openNewLesson(page);
  await expect(getText(page, /^The other modes turn on/)).toBeVisible();
  await expect(getRadio(page, 'Interval')).toBeDisabled();

  await setFaults(page, { analysis: 'none' });

  await expectSentence(page, 1);
  await expect(getRadio(page, 'Interval')).toBeChecked();
});

test('Retry repeats a failed analysis', async ({ page, openApp }) => {
  await openApp({ seed: 'none', faults: { analysis: 'failed' } });
  await openNewLesson(page);
  await expect(getText(page, 'Could not analyse audio')).toBeVisible();
  await setFaults(page, { analysis: 'none' });

  await getButton(page, 'Retry').tap();

  await expectSentence(page, 1);
});

test('Retry loads a file that could not be played', async ({
  page,
  openApp,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/mediaLoad/);
  await openApp();
  await setFaults(page, { mediaLoad: 'failed' });
  await tapLesson(page, SAMPLES.cafe.title);
  await expect(getText(page, 'Could not play this file')).toBeVisible();
  await setFaults(page, { mediaLoad: 'none' });

  await getButton(page, 'Retry').tap();

  await expectSentence(page, 1);
});

test('the Player closes when its lesson is deleted', async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);

  await page.evaluate(() => {
    const itemIds = [sayback.stores.playback.getState().itemId!];
    return sayback.stores.organizer.getState().deleteSelection({ folderIds: [], itemIds });
  });

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('the gesture hint does not return once dismissed', async ({ page, openApp }) => {
  await openApp();
  await tapLesson(page, SAMPLES.cafe.title);
  await getButton(page, 'Dismiss').tap();

  await reloadApp(page);
  await tapLesson(page, SAMPLES.cafe.title);

  await expectSentence(page, 1);
  await expect(getButton(page, /See all gestures/)).toHaveCount(0);
});

test('refused notifications link to the system settings', async ({ page, openApp }) => {
  await openApp({ faults: { notifications: 'refused' } });
  await openLesson(page, SAMPLES.cafe.title);
  await getButton(page, 'Play').tap();

  await getButton(page, /^Notifications are off/).tap();

  expect((await getDeviceState(page)).systemSettingsOpenCount).toBe(1);
});

test('the speed stepper reaches the values between the presets', async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
  await openSettingSheet(page, 'Speed');

  await getButton(page, 'Decrease Speed').tap();
  await dismissSheet(page);

  await expect(getButton(page, 'Speed: 0.95×')).toBeVisible();
});

test('a custom sleep timer can be set and cancelled', async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
  await openSettingSheet(page, 'Sleep timer');

  await getButton(page, 'Set').tap();
  await expect(page.getByRole('timer')).toHaveText(/^(50:00|49:\d\d)$/);

  await getButton(page, 'Cancel timer').tap();
  await expect(page.getByRole('timer')).toHaveText('Off');
});

test.describe('a sentence that is too long for the card', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ seed: 'none' });
    await openLessonWithText(page, LONG_TEXT);
  });

  test('scrolls under a vertical swipe', async ({ page }) => {
    const getTextTop = async () => (await getText(page, LONG_TEXT).boundingBox())!.y;
    const initialTop = await getTextTop();

    await swipe(page, await getGesturePoint(page), { y: -120 });

    await expect.poll(getTextTop).toBeLessThan(initialTop - 40);
  });

  test('still changes under a horizontal swipe', async ({ page }) => {
    await swipe(page, await getGesturePoint(page, 0.75), { x: -180 });

    await expectSentence(page, 2);
  });
});
