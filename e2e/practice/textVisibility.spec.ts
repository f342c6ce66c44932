import { expectSentence, getText, openLesson, selectMode } from '../player/playerPage';
import { expect, test } from '../support/fixture';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import { selectTextVisibility } from './practicePage';

const [FIRST_TEXT, SECOND_TEXT] = SAMPLES.cafe.sentenceTexts;

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openLesson(page, SAMPLES.cafe.title);
  await selectMode(page, 'Pause at end');
});

test('text that is shown after listening appears at the end of the sentence', async ({ page }) => {
  await selectTextVisibility(page, 'After listening');
  await expect(getText(page, FIRST_TEXT)).toBeHidden();

  await getButton(page, 'Play').tap();

  await expect(getText(page, FIRST_TEXT)).toBeVisible();
});

test('a tap reveals hidden text for the current sentence only', async ({ page }) => {
  await selectTextVisibility(page, 'Hidden until tapped');

  await getButton(page, 'Tap to show text').tap();
  await expect(getText(page, FIRST_TEXT)).toBeVisible();

  await getButton(page, 'Next sentence').tap();
  await expectSentence(page, 2);
  await expect(getText(page, SECOND_TEXT)).toBeHidden();
});
