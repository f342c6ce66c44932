import type { Page } from '@playwright/test';

import { getEntry, importFiles, MALFORMED_SUBTITLES, VALID_SUBTITLES } from '../import/importSheet';
import { createLesson } from '../library/libraryScreen';
import { setFaults } from '../support/controls';
import { getButton } from '../support/getButton';
import type { ScreenState } from '../support/screenState';

const WORKBOOK = { name: 'Workbook.pdf', content: '%PDF-1.7' };

function createSubtitles(name: string) {
  return { name, content: VALID_SUBTITLES };
}

async function startStalledImport(page: Page): Promise<void> {
  await setFaults(page, { copy: 'stalled', copyFileName: 'Leçon 5.wav' });
  await importFiles(page, [
    createLesson('Leçon 4.wav'),
    createLesson('Leçon 5.wav', 600_000),
    createLesson('Leçon 6.wav'),
    createLesson('Leçon 7.wav'),
    WORKBOOK,
  ]);
  await getEntry(page, 'Leçon 5.wav').getByText('Copying').waitFor();
}

export const importStates: ScreenState[] = [
  {
    name: 'import-copying-waiting-cancelled',
    isMainScreen: true,
    async reachState(page) {
      await startStalledImport(page);
      await getButton(page, 'Cancel Leçon 7.wav').tap();
    },
  },
  {
    name: 'import-in-background',
    async reachState(page) {
      await startStalledImport(page);
      await getButton(page, 'Continue in background').tap();
    },
  },
  {
    name: 'import-finished',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await importFiles(page, [createLesson('Leçon 4.wav'), createLesson('Leçon 5.wav')]);
      await getEntry(page, 'Leçon 5.wav').getByText('3 sentences').waitFor();
    },
  },
  {
    name: 'import-rejected-duplicate-out-of-space',
    appOptions: { seed: 'none', faults: { copy: 'outOfSpace', copyFileName: 'Film.wav' } },
    async reachState(page) {
      const lesson = createLesson('Leçon 4.wav');
      await importFiles(page, [
        lesson,
        lesson,
        createLesson('Film.wav'),
        { name: 'Notes.mp3', content: 'Not audio.' },
        WORKBOOK,
      ]);
      await getButton(page, 'Done').waitFor();
    },
  },
  {
    name: 'import-subtitles',
    appOptions: { seed: 'none' },
    async reachState(page) {
      const baseNames = ['Leçon 1', 'Leçon 2', 'Leçon 3', 'Leçon 4', 'Leçon 5', 'Leçon 6'];
      await importFiles(page, [
        ...baseNames.map((baseName) => createLesson(`${baseName}.wav`)),
        ...baseNames.slice(1).map((baseName) => createSubtitles(`${baseName}.fr.srt`)),
        { name: 'Leçon 1.fr.srt', content: MALFORMED_SUBTITLES },
        createSubtitles('Dialogue.srt'),
      ]);
      await page.getByText('To review').tap();
      await getButton(page, 'Attach Leçon 1.fr.srt').tap();
      await page.getByText('Line 6').waitFor();
      await getButton(page, 'Attach Leçon 2.fr.srt').tap();
      await page.getByText('Attached to').waitFor();
    },
  },
  {
    name: 'import-choose-lesson',
    async reachState(page) {
      await importFiles(page, [createSubtitles('Dialogue.srt')]);
      await getButton(page, 'Choose a lesson for Dialogue.srt').tap();
    },
  },
];
