import { getButton } from '../library/libraryScreen';
import { createWave } from '../support/createWave';
import { expect, test } from '../support/fixture';
import { getPlayer, openLesson } from './playerPage';
import { importLesson } from './testLessons';

const SENTENCE_DURATION_MS = 30_000;
const MEASURED_DURATION_MS = 8000;

test('the Player renders at most twice a second within a sentence', async ({ page, openApp }) => {
  // React reports each commit to the hook of its developer tools.
  await page.addInitScript(() => {
    const onCommitFiberRoot = () => dispatchEvent(new Event('reactcommit'));
    const hook = { supportsFiber: true, renderers: new Map(), inject: () => 1, onCommitFiberRoot };
    Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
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

  const commitCount = await page.evaluate((durationMs) => {
    const { getPosition, addPositionListener } = sayback.stores.playback.getState();
    const endMs = getPosition().positionMs + durationMs;
    let count = 0;
    addEventListener('reactcommit', () => count++);
    return new Promise<number>((resolve) => {
      addPositionListener(({ positionMs }) => positionMs >= endMs && resolve(count));
    });
  }, MEASURED_DURATION_MS);

  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual((2 * MEASURED_DURATION_MS) / 1000);
});
