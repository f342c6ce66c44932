import {
  advanceClock,
  getDeviceState,
  MINUTE_MS,
  sendAppVisibility,
  sendAudioFocusLoss,
  sendRemoteCommand,
} from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import {
  expectPlaying,
  expectSentence,
  getCountdown,
  getText,
  openLesson,
  selectMode,
  selectPreset,
} from './playerPage';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.market.title);
});

test.describe('with the phone locked at the end of sentence 1', () => {
  test.beforeEach(async ({ page }) => {
    await selectMode(page, 'Pause at end');
    await getButton(page, 'Play').tap();
    await sendAppVisibility(page, 'background');
    await expect(getText(page, 'Your turn')).toBeVisible();
  });

  test('the lock screen shows the title and the sentence number', async ({ page }) => {
    expect((await getDeviceState(page)).nowPlaying).toMatchObject({
      title: SAMPLES.market.title,
      subtitle: 'Sentence 1 of 36',
      isPlaying: false,
    });
  });

  test('the play command continues with sentence 2', async ({ page }) => {
    await sendRemoteCommand(page, 'play');

    await expectSentence(page, 2);
  });

  test('the next and previous commands move one sentence', async ({ page }) => {
    await sendRemoteCommand(page, 'next');
    await expectSentence(page, 2);

    await sendRemoteCommand(page, 'previous');
    await expectSentence(page, 1);
  });
});

test('the pause command pauses playback', async ({ page }) => {
  await selectMode(page, 'Continuous');
  await getButton(page, 'Play').tap();
  await expectPlaying(page, true);

  await sendRemoteCommand(page, 'pause');

  await expectPlaying(page, false);
});

test('an interruption cancels the countdown', async ({ page }) => {
  await selectPreset(page, 'Interval', '10 s');
  await getButton(page, 'Play').tap();
  await expect(getCountdown(page)).toBeVisible();

  await sendAudioFocusLoss(page, 'interrupted');
  await advanceClock(page, MINUTE_MS);

  await expect(getCountdown(page)).toBeHidden();
  await expect(getButton(page, 'Play')).toBeVisible();
  await expectSentence(page, 1);
});

test('unplugging the headphones pauses playback', async ({ page }) => {
  await selectMode(page, 'Continuous');
  await getButton(page, 'Play').tap();
  await expectPlaying(page, true);

  await sendAudioFocusLoss(page, 'outputDisconnected');

  await expectPlaying(page, false);
});
