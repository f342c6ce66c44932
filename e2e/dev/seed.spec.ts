import { reloadApp } from '../support/app';
import { expect, test } from '../support/fixture';
import { SAMPLES } from '../support/samples';
import { getLessons } from './library';

test('the first launch imports the sample course', async ({ page, openApp }) => {
  await openApp();

  expect(await getLessons(page)).toMatchObject(
    Object.values(SAMPLES).map((sample) => ({
      folderName: sample.folderName,
      title: sample.title,
      sentenceCount: sample.sentenceCount,
      segSource: 'subtitlePath' in sample ? 'subtitle' : 'auto',
      hasWaveform: true,
    })),
  );
});

test('the sample import leaves no sheet open', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByText(SAMPLES.cafe.title)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second launch imports nothing', async ({ page, openApp }) => {
  await openApp();
  const lessons = await getLessons(page);

  await reloadApp(page);

  expect(await getLessons(page)).toEqual(lessons);
});

test('seed=none starts as a fresh install', async ({ page, openApp }) => {
  await openApp({ seed: 'none' });

  expect(await getLessons(page)).toEqual([]);
});
