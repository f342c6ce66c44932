import { recordPasses } from '../player/history';
import { expectPlaying, getText, openLesson, selectMode, selectPreset } from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 5: loop mode plays the sentence at 0.7x, twice at 1.0x, and then pauses', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
  await selectMode(page, 'Loop');
  await selectPreset(page, 'Loop count', '×3');
  await selectPreset(page, 'Speed', '0.70×');
  const getPasses = await recordPasses(page);

  await getButton(page, 'Play').tap();
  await expect(getText(page, 'Your turn')).toBeVisible({ timeout: 40_000 });

  expect(await getPasses()).toEqual([
    { sentenceNumber: 1, rate: 0.7 },
    { sentenceNumber: 1, rate: 1 },
    { sentenceNumber: 1, rate: 1 },
  ]);
  await expectPlaying(page, false);
});
