import { recordLabels, recordSentenceNumbers } from '../player/history';
import {
  expectSentence,
  getGesturePoint,
  openLesson,
  selectMode,
  swipeWithoutFling,
} from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { SAMPLES } from '../support/samples';
import { swipe } from '../support/touch';

test('check 6: a swipe changes the sentence in pause-at-end mode but not in continuous mode', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
  const point = await getGesturePoint(page, 0.75);
  const getFeedbackLabels = await recordLabels(page, 'status');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await selectMode(page, 'Continuous');
  await swipeWithoutFling(page, point, { x: -180 });

  await expect.poll(getFeedbackLabels).toEqual(['Swiping is off in Continuous mode']);
  await expectSentence(page, 1);

  await selectMode(page, 'Pause at end');
  await swipe(page, point, { x: -180 });

  await expectSentence(page, 2);
  await expect.poll(getSentenceNumbers).toEqual([2]);
});
