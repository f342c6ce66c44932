import { createWave } from '../support/createWave';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { countCommits, installCommitCounter } from '../support/reactCommits';
import { getPlayer, openLesson } from './playerPage';
import { importLesson } from './testLessons';

const SENTENCE_DURATION_MS = 30_000;
const MEASURED_DURATION_MS = 8000;

test('the Player renders at most twice a second within a sentence', async ({ page, openApp }) => {
  await installCommitCounter(page);
  await openApp({ seed: 'none' });
  await importLesson(page, {
    title: 'Speech',
    media: createWave(SENTENCE_DURATION_MS),
    subtitles: '1\n00:00:00,000 --> 00:00:30,000\nOne long sentence\n',
  });
  await page.waitForFunction(() => sayback.stores.analysis.getState().runningItemId === null);
  await openLesson(page, 'Speech');
  await getButton(page, 'Play').tap();
  await expect.poll(async () => (await getPlayer(page)).positionMs).toBeGreaterThan(1000);
  const endMs = (await getPlayer(page)).positionMs + MEASURED_DURATION_MS;

  const commitCount = await countCommits(page, () =>
    page.waitForFunction(
      (positionMs) => sayback.stores.playback.getState().getPosition().positionMs >= positionMs,
      endMs,
    ),
  );

  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual((2 * MEASURED_DURATION_MS) / 1000);
});
