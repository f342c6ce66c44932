import { expect, type Page } from '@playwright/test';

import {
  getRadio,
  openLesson,
  openSettingSheet,
  playFromSentenceList,
  selectMode,
} from '../player/playerPage';
import {
  choosePassage,
  recordSentence,
  searchSentences,
  selectTextVisibility,
  starSentences,
  startPassagePractice,
  startStarredPractice,
} from '../practice/practicePage';
import { setFaults } from '../support/controls';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import type { ScreenState } from '../support/screenState';

/** A state that starts from the market lesson in pause-at-end mode. */
function createState(name: string, reachState: (page: Page) => Promise<unknown>): ScreenState {
  return {
    name,
    async reachState(page) {
      await openLesson(page, SAMPLES.market.title);
      await selectMode(page, 'Pause at end');
      await reachState(page);
    },
  };
}

async function openListWithStars(page: Page) {
  await playFromSentenceList(page, 3);
  await getButton(page, 'Sentences').tap();
  await starSentences(page, [1, 3]);
}

export const practiceStates: ScreenState[] = [
  { ...createState('practice-list-all', openListWithStars), isMainScreen: true },
  createState('practice-list-starred', async (page) => {
    await openListWithStars(page);
    await getRadio(page, /^Starred/).tap();
  }),
  createState('practice-list-none-starred', async (page) => {
    await getButton(page, 'Sentences').tap();
    await getRadio(page, /^Starred/).tap();
  }),
  createState('practice-list-no-match', (page) => searchSentences(page, 'ananas')),
  createState('practice-list-passage', (page) => choosePassage(page, 2, 4)),
  createState('practice-text-sheet', (page) => openSettingSheet(page, 'Show text')),
  createState('practice-text-hidden', (page) => selectTextVisibility(page, 'Hidden until tapped')),
  createState('practice-text-revealed', async (page) => {
    await selectTextVisibility(page, 'Hidden until tapped');
    await getButton(page, 'Tap to show text').tap();
  }),
  createState('practice-starred-active', (page) => startStarredPractice(page, [2, 5])),
  createState('practice-passage-active', (page) => startPassagePractice(page, 2, 4)),
  createState('practice-recording', async (page) => {
    await getButton(page, 'Record yourself').tap();
    await expect(getButton(page, 'Stop recording')).toBeVisible();
  }),
  { ...createState('practice-comparing', recordSentence), isMainScreen: true },
  {
    name: 'practice-comparing-video',
    async reachState(page) {
      await openLesson(page, SAMPLES.train.title);
      await recordSentence(page);
    },
  },
  createState('practice-microphone-refused', async (page) => {
    await setFaults(page, { microphone: 'refused' });
    await getButton(page, 'Record yourself').tap();
  }),
];
