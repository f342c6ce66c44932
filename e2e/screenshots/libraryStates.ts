import type { Page } from '@playwright/test';

import { finishImport, importFiles } from '../import/importSheet';
import {
  createFolder,
  createLesson,
  findAddAction,
  findRowAction,
  getRow,
  linkDirectory,
  runRowAction,
  saveProgress,
  submitName,
  toggleFolder,
} from '../library/libraryScreen';
import { reloadApp } from '../support/app';
import { createWave } from '../support/createWave';
import { createDirectory, pickDirectory } from '../support/files';
import { getButton } from '../support/getButton';
import { SAMPLES } from '../support/samples';
import type { ScreenState } from '../support/screenState';
import { pressFinger } from '../support/touch';

const LIFT_DURATION_MS = 900;
const { cafe, station, market } = SAMPLES;

async function addProgress(page: Page): Promise<void> {
  await saveProgress(page, station.title, 'finished');
  await saveProgress(page, market.title, { lastPositionMs: 36_000, lastSentenceIndex: 11 });
}

async function searchLibrary(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search lessons').tap();
  await page.getByRole('textbox').fill(query);
}

export const libraryStates: ScreenState[] = [
  { name: 'library-loading', appOptions: { seed: 'none', faults: { databaseOpen: 'stalled' } } },
  { name: 'library-empty', appOptions: { seed: 'none' }, isMainScreen: true },
  { name: 'library-populated', isMainScreen: true, reachState: addProgress },
  {
    name: 'library-playing',
    async reachState(page) {
      await addProgress(page);
      await getButton(page, `Continue ${market.title}`).tap();
      await getButton(page, `Pause ${market.title}`).waitFor();
    },
  },
  {
    name: 'library-nested-folders',
    appOptions: { seed: 'none' },
    async reachState(page) {
      const directory = createDirectory('Genki I', [
        createLesson('Introduction.wav'),
        createLesson('Unit 1/Dialogues/あたらしいともだち.wav'),
        createLesson(
          'Unit 1/Vocabulary, with a title that is far too long for one line or even for two.wav',
        ),
        createLesson('Unit 2/かいもの.wav'),
        createLesson('الدرس الأول.wav'),
      ]);
      await pickDirectory(await findAddAction(page, 'Import a whole folder'), directory);
      await finishImport(page);
      await toggleFolder(page, 'Unit 1');
      await toggleFolder(page, 'Dialogues');
    },
  },
  {
    name: 'library-empty-folder',
    appOptions: { seed: 'none' },
    reachState: (page) => createFolder(page, 'Italian A1'),
  },
  {
    name: 'library-analysing-and-queued',
    appOptions: { seed: 'none', faults: { analysis: 'stalled' } },
    async reachState(page) {
      await importFiles(page, [createLesson('Track 1.wav'), createLesson('Track 2.wav')]);
      await finishImport(page);
    },
  },
  {
    name: 'library-analysis-failed',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await importFiles(page, [{ name: 'Silence.wav', content: createWave(5000, 'silence') }]);
      await finishImport(page);
      await getRow(page, 'Silence').getByText('No speech found').waitFor();
      await page.evaluate(() => sayback.controls.faults.setState({ analysis: 'failed' }));
      await importFiles(page, [createLesson('Track 1.wav')]);
      await finishImport(page);
    },
  },
  {
    name: 'library-linked-items',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await page.evaluate(() =>
        sayback.externalDrive.setDownloaded('日本語 Listening/Track 2.wav', false),
      );
      await linkDirectory(page, '日本語 Listening', ['Track 1.wav', 'Track 2.wav', 'Track 3.wav']);
      await page.evaluate(() => sayback.externalDrive.deleteEntry('日本語 Listening/Track 3.wav'));
      await runRowAction(page, '日本語 Listening', 'Check for changes');
      await getRow(page, 'Track 3').getByText('Unavailable').waitFor();
    },
  },
  {
    name: 'library-link-unavailable',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await linkDirectory(page, 'Films', ['Amélie.wav', 'Roma.wav']);
      await getRow(page, 'Roma').getByText('0:09').waitFor();
      await page.evaluate(() => sayback.externalDrive.setConnected(false));
      await reloadApp(page);
      await toggleFolder(page, 'Films');
      await getButton(page, 'Relink').waitFor();
    },
  },
  { name: 'library-search-results', reachState: (page) => searchLibrary(page, 'le') },
  { name: 'library-search-no-results', reachState: (page) => searchLibrary(page, 'Kapitel 4') },
  {
    name: 'library-add-menu',
    appOptions: { seed: 'none' },
    reachState: (page) => findAddAction(page, 'New folder'),
  },
  {
    name: 'library-folder-actions',
    reachState: (page) => findRowAction(page, cafe.folderName, 'Rename'),
  },
  { name: 'library-item-actions', reachState: (page) => findRowAction(page, cafe.title, 'Rename') },
  {
    name: 'library-create-folder-invalid',
    appOptions: { seed: 'none' },
    async reachState(page) {
      await (await findAddAction(page, 'New folder')).tap();
      await submitName(page, '');
    },
  },
  { name: 'library-rename-item', reachState: (page) => runRowAction(page, cafe.title, 'Rename') },
  {
    name: 'library-selection',
    async reachState(page) {
      await runRowAction(page, cafe.title, 'Select');
      await page.getByRole('checkbox', { name: market.title }).tap();
    },
  },
  { name: 'library-move-picker', reachState: (page) => runRowAction(page, cafe.title, 'Move') },
  {
    name: 'library-delete-confirmation',
    reachState: (page) => runRowAction(page, cafe.folderName, 'Delete'),
  },
  {
    name: 'library-dragging',
    async reachState(page) {
      await runRowAction(page, cafe.folderName, 'Reorder lessons');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      const finger = await pressFinger(page, page.getByTestId('reorder-handle').first());
      await page.waitForTimeout(LIFT_DURATION_MS);
      await finger.moveBy({ y: 100 });
    },
  },
];
