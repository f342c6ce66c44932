import { recordLabels, recordSentenceNumbers } from '../player/history';
import {
  enableOption,
  getPlayer,
  getSentences,
  getText,
  openLesson,
  selectMode,
  selectPreset,
} from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.station.title);
});

test('Match sentence length replaces the interval with the length of the speech', async ({
  page,
}) => {
  await selectPreset(page, 'Interval', '10 s');
  await enableOption(page, 'Interval', 'Match sentence length');
  const getCountdownLabels = await recordLabels(page, 'timer');

  await getButton(page, 'Play').tap();

  await expect.poll(async () => (await getCountdownLabels())[0]).toMatch(/^[34] seconds left$/);
});

test('Hands-free loop moves on to the next sentence after the last pass', async ({ page }) => {
  await selectMode(page, 'Loop');
  await selectPreset(page, 'Interval', '1 s');
  await selectPreset(page, 'Loop count', '×2');
  await enableOption(page, 'Loop count', 'Hands-free loop');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await getButton(page, 'Play').tap();

  await expect.poll(async () => (await getSentenceNumbers()).slice(0, 3)).toEqual([1, 1, 2]);
});

test('Skip silence stops before the pause that ends the sentence', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  await enableOption(page, 'Speed', 'Skip silence');
  const [firstSentence] = await getSentences(page);

  await getButton(page, 'Play').tap();
  await expect(getText(page, 'Your turn')).toBeVisible();

  expect((await getPlayer(page)).positionMs).toBeLessThan(firstSentence.endMs - 100);
});
