import {
  getFeedback,
  getGesturePoint,
  getPlayer,
  openLesson,
  selectMode,
  selectPreset,
} from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { pressFinger } from '../support/touch';

test('check 7: a long press plays at 2x and its release returns to 0.8x', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.market.title);
  await selectMode(page, 'Continuous');
  await selectPreset(page, 'Speed', '0.80×');
  await getButton(page, 'Play').tap();
  await expect.poll(() => getPlayer(page)).toMatchObject({ isPlaying: true, rate: 0.8 });

  const finger = await pressFinger(page, await getGesturePoint(page));

  await expect(getFeedback(page, '2× speed')).toBeVisible();
  await expect.poll(() => getPlayer(page)).toMatchObject({ isPlaying: true, rate: 2 });

  await finger.release();

  await expect(getFeedback(page, '2× speed')).toBeHidden();
  await expect.poll(() => getPlayer(page)).toMatchObject({ isPlaying: true, rate: 0.8 });
});
