import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import {
  expectSentence,
  getPlayer,
  getSentences,
  getText,
  openLesson,
  playFromSentenceList,
  selectMode,
} from './playerPage';
import { openLinkedVariableBitrateLesson } from './testLessons';

function getItem(page: Page) {
  return page.evaluate(() => Object.values(sayback.stores.library.getState().items)[0]);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ seed: 'none' });
  await openLinkedVariableBitrateLesson(page);
});

test('an imported copy of a linked MP3 continues at the same sentence', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  await playFromSentenceList(page, 3);
  await expect(getText(page, 'Your turn')).toBeVisible();
  const sentences = await getSentences(page);

  await getButton(page, /Import a copy$/).tap();

  await expect
    .poll(() => getItem(page))
    .toMatchObject({ linked: false, fileUri: expect.stringMatching(/\.mov$/) });
  await expect(getButton(page, 'Replay')).toBeEnabled();
  await expectSentence(page, 3);
  expect(await getSentences(page)).toEqual(sentences);

  await getButton(page, 'Next sentence').tap();
  await expect
    .poll(async () => (await getPlayer(page)).positionMs)
    .toBeGreaterThan(sentences[3].startMs + 500);
});

test('the notice about a linked MP3 is shown once', async ({ page }) => {
  await getButton(page, 'Close player').tap();
  await expect.poll(() => getItem(page)).toMatchObject({ seekAccuracy: 'acknowledged' });

  await openLesson(page, 'variableBitrate');

  await expect(getButton(page, /Import a copy$/)).toHaveCount(0);
});
