import { expect, type Page } from '@playwright/test';

import { waitForSheetsToClose } from '../library/libraryScreen';
import { getRadio, getSentenceRow, openSettingSheet } from '../player/playerPage';
import { getButton } from '../support/getButton';

export async function selectTextVisibility(page: Page, name: string) {
  await openSettingSheet(page, 'Show text');
  await getRadio(page, name).tap();
  await waitForSheetsToClose(page);
}

/** The sentence list must be open. */
export async function starSentences(page: Page, sentenceNumbers: number[]) {
  for (const sentenceNumber of sentenceNumbers) {
    await page
      .getByRole('dialog')
      .getByRole('button', { name: `Star sentence ${sentenceNumber}`, exact: true })
      .tap();
  }
}

export async function startStarredPractice(page: Page, sentenceNumbers: number[]) {
  await getButton(page, 'Sentences').tap();
  await starSentences(page, sentenceNumbers);
  await getButton(page, `Practise ${sentenceNumbers.length} starred`).tap();
  await waitForSheetsToClose(page);
}

export async function choosePassage(page: Page, firstNumber: number, lastNumber: number) {
  await getButton(page, 'Sentences').tap();
  await getButton(page, 'Repeat a passage').tap();
  await getSentenceRow(page, firstNumber).tap();
  await getSentenceRow(page, lastNumber).tap();
}

export async function startPassagePractice(page: Page, firstNumber: number, lastNumber: number) {
  await choosePassage(page, firstNumber, lastNumber);
  await getButton(page, `Repeat ${lastNumber - firstNumber + 1} sentences`).tap();
  await waitForSheetsToClose(page);
}

export async function searchSentences(page: Page, query: string) {
  await getButton(page, 'Sentences').tap();
  await getButton(page, 'Search sentences').tap();
  await page.getByRole('textbox', { name: 'Search sentences' }).fill(query);
}

/** Records at least three seconds of the fake microphone. */
export async function recordSentence(page: Page) {
  await getButton(page, 'Record yourself').tap();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[0-2])/);
  await getButton(page, 'Stop recording').tap();
  await expect(getButton(page, 'Play your recording')).toBeVisible();
}
