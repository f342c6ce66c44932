import { expect, type Page } from '@playwright/test';

import {
  getWaveform,
  openEditScreen,
  openShiftCard,
  selectFirstBoundary,
  setSlider,
  tapInSheet,
} from '../editor/editScreen';
import { importGeneratedLesson } from '../editor/generatedLessons';
import { BROKEN_SRT } from '../editor/subtitleFiles';
import { advanceClock, DAY_MS } from '../support/controls';
import { chooseFiles } from '../support/files';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import type { ScreenState } from '../support/screenState';

const LESSON_DURATION_MS = 30_000;

async function openMarketLesson(page: Page): Promise<void> {
  await openEditScreen(page, SAMPLES.market.title);
  await expect(getWaveform(page)).toBeVisible();
}

async function openNewLesson(page: Page, content: 'tones' | 'silence'): Promise<void> {
  await importGeneratedLesson(page, 'Track 17', LESSON_DURATION_MS, content);
  await openEditScreen(page, 'Track 17');
}

export const editorStates: ScreenState[] = [
  {
    name: 'edit-analyzing',
    appOptions: { seed: 'none', faults: { analysis: 'stalled' } },
    reachState: (page) => openNewLesson(page, 'tones'),
  },
  {
    name: 'edit-analysis-failed',
    appOptions: { seed: 'none', faults: { analysis: 'failed' } },
    reachState: (page) => openNewLesson(page, 'tones'),
  },
  {
    name: 'edit-no-speech',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await openNewLesson(page, 'silence');
      await expect(getWaveform(page)).toBeVisible();
    },
  },
  {
    name: 'edit-ready',
    async reachState(page) {
      await openEditScreen(page, SAMPLES.station.title);
      await page.evaluate(() => sayback.stores.editor.getState().seekWithSnap(11_000));
    },
  },
  {
    name: 'edit-boundary-selected',
    isMainScreen: true,
    async reachState(page) {
      await openMarketLesson(page);
      await page.evaluate(async () => {
        const { sentences } = sayback.stores.segmentation.getState();
        const editor = sayback.stores.editor.getState();
        editor.seekWithSnap(sentences[11].startMs - 500);
        await new Promise(requestAnimationFrame);
        editor.seekWithSnap(sentences[11].endMs);
        await editor.moveSelectedBoundary(sentences[11].endMs + 200);
      });
    },
  },
  {
    name: 'edit-redetect-preview',
    async reachState(page) {
      await openMarketLesson(page);
      await setSlider(page, 'Sensitivity', 0.3);
      await expect(page.getByText(/^Preview/)).toBeVisible();
    },
  },
  {
    name: 'edit-replace-confirmation',
    async reachState(page) {
      await openEditScreen(page, SAMPLES.station.title);
      await selectFirstBoundary(page);
      await getButton(page, 'Delete boundary').tap();
      await expect(getButton(page, 'Undo')).toBeEnabled();
      await getButton(page, /^Re-detect/).tap();
      await expect(page.getByRole('alertdialog')).toBeVisible();
    },
  },
  {
    name: 'edit-subtitle-error',
    async reachState(page) {
      await openMarketLesson(page);
      await chooseFiles(getButton(page, 'Import SRT/VTT'), [BROKEN_SRT]);
      await expect(page.getByRole('alertdialog')).toBeVisible();
    },
  },
  {
    name: 'edit-read-only',
    async reachState(page) {
      await advanceClock(page, 8 * DAY_MS);
      await openMarketLesson(page);
      await tapInSheet(getButton(page, 'Not now'));
    },
  },
  {
    name: 'edit-menu',
    async reachState(page) {
      await openMarketLesson(page);
      await getButton(page, 'More actions').tap();
    },
  },
  {
    name: 'edit-shift',
    async reachState(page) {
      await openMarketLesson(page);
      await openShiftCard(page);
      await getButton(page, '1 s earlier').tap();
    },
  },
  {
    name: 'edit-text',
    async reachState(page) {
      await openMarketLesson(page);
      await getButton(page, 'Edit the text of sentence 1').tap();
    },
  },
];
