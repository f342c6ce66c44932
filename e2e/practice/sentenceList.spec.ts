import { waitForSheetsToClose } from '../library/libraryScreen';
import { recordSentenceNumbers } from '../player/history';
import {
  expectSentence,
  getRadio,
  getSentenceRow,
  openLesson,
  playFromSentenceList,
  selectMode,
  selectPreset,
} from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { searchSentences, startPassagePractice, startStarredPractice } from './practicePage';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.market.title);
});

test('tapping a row plays that sentence', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await playFromSentenceList(page, 4);

  await expect.poll(getSentenceNumbers).toEqual([4]);
});

test('the search ignores accents and lists only the matches', async ({ page }) => {
  await searchSentences(page, 'delicieuses');

  await expect(getSentenceRow(page, 25)).toBeVisible();
  await expect(getSentenceRow(page, 1)).toBeHidden();
});

test('the list opens at the current sentence', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  await searchSentences(page, 'delicieuses');
  await getSentenceRow(page, 25).tap();
  await waitForSheetsToClose(page);

  await getButton(page, 'Sentences').tap();

  await expect(getSentenceRow(page, 25)).toBeInViewport();
});

test('the starred filter lists a sentence that was starred on the card', async ({ page }) => {
  await getButton(page, 'Star sentence 1').tap();
  await getButton(page, 'Sentences').tap();

  await getRadio(page, 'Starred · 1').tap();

  await expect(getSentenceRow(page, 1)).toBeVisible();
  await expect(getSentenceRow(page, 2)).toBeHidden();
});

test('starred practice plays only the starred sentences', async ({ page }) => {
  await selectPreset(page, 'Interval', '1 s');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await startStarredPractice(page, [2, 5]);

  await expect.poll(getSentenceNumbers).toEqual([2, 5]);
});

test('passage practice repeats the chosen range', async ({ page }) => {
  await selectPreset(page, 'Interval', '1 s');
  const getSentenceNumbers = await recordSentenceNumbers(page);

  await startPassagePractice(page, 2, 3);

  await expect.poll(async () => (await getSentenceNumbers()).slice(0, 3)).toEqual([2, 3, 2]);
});

test('after leaving starred practice, Next plays an unstarred sentence', async ({ page }) => {
  await selectMode(page, 'Pause at end');
  await startStarredPractice(page, [2, 5]);

  await getButton(page, 'Stop practising starred sentences').tap();
  await getButton(page, 'Next sentence').tap();

  await expectSentence(page, 3);
});
