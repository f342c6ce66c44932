import { recordSentenceNumbers } from '../player/history';
import {
  expectSentence,
  getPlayer,
  getSentences,
  getText,
  openLesson,
  selectMode,
} from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 3: pause-at-end stops after sentence 1 and Play continues with sentence 2', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.station.title);
  await selectMode(page, 'Pause at end');
  const [firstSentence] = await getSentences(page);
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await getButton(page, 'Play').tap();
  await expect(getText(page, 'Your turn')).toBeVisible();

  await expectSentence(page, 1);
  const player = await getPlayer(page);
  expect(player.isPlaying).toBe(false);
  expect(player.positionMs).toBeCloseTo(firstSentence.endMs, -3);

  await getButton(page, 'Play').tap();

  await expectSentence(page, 2);
  await expect.poll(getSentenceNumbers).toEqual([1, 2]);
});
