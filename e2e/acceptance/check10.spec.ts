import {
  dismissSheet,
  expectPlaying,
  getRadio,
  openLesson,
  openSettingSheet,
  selectMode,
} from '../player/playerPage';
import { advanceClock, MINUTE_MS } from '../support/controls';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 10: a 15-minute sleep timer pauses playback when it expires', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.market.title);
  await selectMode(page, 'Continuous');
  await getButton(page, 'Play').tap();
  await openSettingSheet(page, 'Sleep timer');
  await getRadio(page, '15 min').tap();
  await dismissSheet(page);
  await expect(getButton(page, /^Sleep timer: 1[45]:/)).toBeVisible();
  await expectPlaying(page, true);

  await advanceClock(page, 15 * MINUTE_MS);

  await expectPlaying(page, false);
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getButton(page, 'Sleep timer: Off')).toBeVisible();
});
