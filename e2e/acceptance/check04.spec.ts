import { recordLabels, recordSentenceNumbers } from '../player/history';
import { openLesson, selectMode, selectPreset } from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';

test('check 4: interval mode counts down 3 seconds and then plays sentence 2', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openLesson(page, SAMPLES.station.title);
  await selectMode(page, 'Interval');
  await selectPreset(page, 'Interval', '3 s');
  const getCountdownLabels = await recordLabels(page, 'timer');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await getButton(page, 'Play').tap();

  await expect.poll(async () => (await getSentenceNumbers()).slice(0, 2)).toEqual([1, 2]);
  expect((await getCountdownLabels()).slice(0, 3)).toEqual([
    '3 seconds left',
    '2 seconds left',
    '1 second left',
  ]);
});
